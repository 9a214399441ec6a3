import { getOrCreate } from '@shelfwyrm/logic';
import type { Palette } from '@shelfwyrm/tokens';
import { StyleSheet } from 'react-native';
import { usePalette } from './ThemeContext';

/** Creates a hook that returns the named styles for the current palette, built once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  return function useStyles() {
    return getOrCreate(stylesByPalette, usePalette(), (palette) =>
      StyleSheet.create(buildStyles(palette)),
    );
  };
}
