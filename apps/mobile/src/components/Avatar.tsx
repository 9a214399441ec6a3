import { RADII, SIZES } from '@shelfwyrm/tokens';
import { categorySchema } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/ThemeContext';
import { Text } from './Text';

const TONES = categorySchema.options;

/** The first letter of `name`, on a tint that the letter selects. */
export function Avatar({
  name,
  size = SIZES.touchTarget,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const [initial = '?'] = name.toUpperCase();
  const tone = TONES[initial.charCodeAt(0) % TONES.length] ?? 'accent';
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.center,
        { width: size, height: size, borderRadius: RADII.pill, backgroundColor },
      ]}
    >
      <Text
        variant={size > SIZES.thumbnail ? 'pageTitle' : 'title'}
        color={tone}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}
