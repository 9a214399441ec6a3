import { TYPOGRAPHY, type Palette, type TextVariant, type Tone } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '@/theme/ThemeContext';

/** The 200% that WCAG requires. At iOS's maximum of 357%, a header and a footer fill the window. */
export const MAX_FONT_SCALE = 2;

export type ForegroundColor = Tone | 'text' | 'muted' | 'onAccent';

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  if (color === 'muted') return palette.textMuted;
  return color === 'text' || color === 'onAccent'
    ? palette[color]
    : palette.tones[color].foreground;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        { color: getForegroundColor(palette, color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
