import type { ReactElement } from 'react';
import { Button, Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { TEST_ACCOUNTS } from '../accounts';
import { useTestLoginStore } from './testLogin';

export function TestLoginChooser(): ReactElement | null {
  const selectAccount = useTestLoginStore((state) => state.selectAccount);
  if (!selectAccount) return null;
  return (
    <Modal transparent animationType="fade" onRequestClose={() => selectAccount(null)}>
      <ScrollView contentContainerStyle={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            Choose a test account
          </Text>
          {TEST_ACCOUNTS.map((account) => (
            <Button
              key={account.id}
              title={`${account.displayName} · ${account.role}`}
              onPress={() => selectAccount(account)}
            />
          ))}
          <Button title="Cancel" onPress={() => selectAccount(null)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: 20, backgroundColor: '#000000AA' },
  dialog: { gap: 12, padding: 20, borderRadius: 20, backgroundColor: 'white' },
  title: { fontSize: 18, fontWeight: '600', textAlign: 'center', color: 'black' },
});
