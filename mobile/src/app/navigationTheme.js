import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { palettes } from '../shared/theme/palette';
import { useColors } from '../shared/theme/styles';

const themeOf = (colors) => ({
  ...DefaultTheme,
  dark: colors === palettes.dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.tones.bad.ink,
  },
});

export function useNavigationTheme() {
  const colors = useColors();
  return useMemo(() => themeOf(colors), [colors]);
}
