import { RADII, SIZES, SPACING, type Tone } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { usePalette } from '@/theme/ThemeContext';

interface ProgressBarProps {
  /** Describes the whole bar to a screen reader. */
  label: string;
  total: number;
  segments: readonly { value: number; tone: Tone }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { tones, accent } = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            style={{
              width: `${(100 * value) / total}%`,
              backgroundColor: tone === 'accent' ? accent : tones[tone].foreground,
            }}
          />
        ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    height: SIZES.progressBar,
    flexDirection: 'row',
    gap: SPACING.xxs,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: palette.surfaceRaised,
  },
}));
