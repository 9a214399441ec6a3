import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layoutStyles } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/ThemeContext';
import type { ChartEntry } from './BarChart';

const SIZE = 168;
const STROKE_WIDTH = 18;
const SEGMENT_GAP = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function sumValues(entries: readonly ChartEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.value, 0);
}

/** A ring of each entry's share, clockwise from the top, around `children`. */
export function DonutChart({
  entries,
  children,
}: {
  entries: readonly ChartEntry[];
  children: ReactNode;
}): ReactNode {
  const { tones } = usePalette();
  const scale = CIRCUMFERENCE / sumValues(entries);
  return (
    <View style={layoutStyles.center}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        {entries.map(({ label, value, tone }, index) => {
          const arcLength = Math.max(1, value * scale - SEGMENT_GAP);
          return (
            <Circle
              key={label}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={tones[tone].foreground}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[arcLength, CIRCUMFERENCE - arcLength]}
              strokeDashoffset={1.25 * CIRCUMFERENCE - sumValues(entries.slice(0, index)) * scale}
            />
          );
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layoutStyles.center]}>{children}</View>
    </View>
  );
}
