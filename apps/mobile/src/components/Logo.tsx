import { LOGO } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme/ThemeContext';

export function Logo({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Path d={LOGO.wyrmPath} fill={palette.accent} fillRule="evenodd" />
      <Path d={LOGO.dropPath} fill={palette.text} fillRule="evenodd" />
    </Svg>
  );
}
