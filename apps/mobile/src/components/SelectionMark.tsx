import { RADII, SIZES, SPACING } from '@shelfwyrm/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.center, styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={SIZES.iconSmall} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  mark: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: palette.textMuted,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
