import { SPACING, type SpacingName } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap = 'md', align, justify, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify }, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
