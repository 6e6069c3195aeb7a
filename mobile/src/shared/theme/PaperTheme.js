import { useMemo } from 'react';
// Paper's babel plugin knows this theme by name; importing any other would bundle all of Paper.
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { palettes, solid } from './palette';
import { useColors } from './styles';

/** Every one of Paper's colour roles is given, so that none of its purple can show. */
function paperColors(colors) {
  const { page, card, border, fieldBorder, text, muted, accent, onAccent, tones } = colors;
  const role = (name, ink, tone) => {
    const Name = name[0].toUpperCase() + name.slice(1);
    return {
      [name]: ink,
      [`on${Name}`]: onAccent,
      [`${name}Container`]: tone.ground,
      [`on${Name}Container`]: tone.ink,
    };
  };
  return {
    ...DefaultTheme.colors,
    ...role('primary', accent, tones.info),
    ...role('secondary', accent, tones.info),
    ...role('tertiary', tones.warning.ink, tones.warning),
    ...role('error', tones.bad.ink, tones.bad),
    background: page,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: tones.neutral.ground,
    onSurfaceVariant: muted,
    surfaceDisabled: tones.neutral.ground,
    onSurfaceDisabled: muted,
    outline: fieldBorder,
    outlineVariant: border,
    inverseSurface: text,
    inverseOnSurface: page,
    inversePrimary: tones.info.ground,
    backdrop: solid.backdrop,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? card : 'transparent']),
    ),
  };
}

/** Goes around Paper's components. Around the whole app, it would load Paper at every start. */
export function PaperTheme({ children }) {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === palettes.dark,
      roundness: 2,
      colors: paperColors(colors),
    }),
    [colors],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
