import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
) {
  let lightStyles: Styles | undefined;
  let darkStyles: Styles | undefined;
  const getStyles = (palette: Palette) =>
    palette === DARK_PALETTE
      ? (darkStyles ??= StyleSheet.create(defineStyles(palette)))
      : (lightStyles ??= StyleSheet.create(defineStyles(palette)));

  return function useStyles(): Styles {
    return getStyles(usePalette());
  };
}
