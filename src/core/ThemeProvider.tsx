import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../domain/records';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from '../theme';

export function ThemeProvider({
  theme,
  children,
}: {
  theme: Settings['theme'];
  children: ReactNode;
}) {
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
