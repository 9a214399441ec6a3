import { SIZES, SPACING } from '@shelfwyrm/tokens';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <IconButton
      isPrimary
      icon={Plus}
      label={label}
      size={SIZES.floatingButton}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.gutter },
});
