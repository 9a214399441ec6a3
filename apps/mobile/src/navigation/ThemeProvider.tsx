import { PALETTES } from '@shelfwyrm/tokens';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreferences } from '@/state/preferencesStore';
import { ThemeContext } from '@/theme/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={PALETTES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
