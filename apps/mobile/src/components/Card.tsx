import { RADII, SIZES, SPACING } from '@shelfwyrm/tokens';
import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card whose children are separated by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { borderTopWidth: SIZES.border, borderTopColor: palette.border },
}));
