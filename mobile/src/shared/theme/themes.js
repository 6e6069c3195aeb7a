import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's babel plugin knows this theme by name; importing any other would bundle all of Paper.
import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { palettes } from './palette';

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
    ...PaperTheme.colors,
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
    backdrop: 'rgba(15, 23, 42, 0.55)',
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? card : 'transparent']),
    ),
  };
}

export function createTheme(scheme) {
  const colors = palettes[scheme];
  const dark = scheme === 'dark';
  return {
    ...PaperTheme,
    dark,
    roundness: 2,
    colors: paperColors(colors),
    navigation: {
      ...(dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: colors.tones.bad.ink,
      },
    },
  };
}
