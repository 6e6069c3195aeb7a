import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { palettes } from '../shared/theme/palette';
import { PaletteContext } from '../shared/theme/styles';

/** Follows the system's light or dark mode. */
export function Themed({ children }) {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? palettes.dark : palettes.light}>
      <StatusBar style="auto" />
      {children}
    </PaletteContext>
  );
}
