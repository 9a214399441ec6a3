import { RADII, SIZES } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';

export function Swatch({ colorHex }: { colorHex: string }): ReactNode {
  return <View style={[useStyles().swatch, { backgroundColor: colorHex }]} />;
}

const useStyles = createStyleHook((palette) => ({
  swatch: {
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    borderRadius: RADII.small,
    borderWidth: SIZES.border,
    borderColor: palette.border,
  },
}));
