import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palette';

export const PaletteContext = createContext(palettes.light);

/** The palette of the current mode. */
export const useColors = () => useContext(PaletteContext);

/** Makes a `useStyles` hook from `(colors) => styles`, built once for each mode. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}

/** A style named after each of a palette's `tones`, from its `{ ink, ground }`. */
export const stylesByTone = (tones, describe) =>
  Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, describe(tone)]));
