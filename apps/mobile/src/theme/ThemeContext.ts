import { PALETTES, type Palette } from '@shelfwyrm/tokens';
import { createContext, useContext } from 'react';

export const ThemeContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return useContext(ThemeContext);
}
