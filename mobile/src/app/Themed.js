import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { palettes } from '../shared/theme/palette';
import { PaletteContext } from '../shared/theme/styles';
import { createTheme } from '../shared/theme/themes';

/** Follows the system's light or dark mode. */
export function Themed({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createTheme(scheme), [scheme]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="auto" />
      <PaletteContext value={palettes[scheme]}>{children}</PaletteContext>
    </ThemeProvider>
  );
}
