import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { PALETTES } from '../src';

const MIN_CONTRAST = 4.5;

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  const surfaces = [palette.background, palette.surface, palette.surfaceRaised];

  it.each(Object.entries(palette.tones))(
    'meets WCAG AA with the %s tone',
    (_tone, { foreground, tint }) => {
      for (const textColor of [foreground, palette.text, palette.textMuted]) {
        for (const backgroundColor of [tint, ...surfaces]) {
          expect(wcagContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
        }
      }
    },
  );

  it('meets WCAG AA on the accent', () => {
    expect(wcagContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
