import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from '../config/tokens.js';

const Scheme = createContext('light');

/** `choice` is system, light, dark or sepia. */
export function AppearanceProvider({ choice = 'system', children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <Scheme value={choice === 'system' ? system : choice}>{children}</Scheme>;
}

export const useScheme = () => useContext(Scheme);
export const usePalette = () => palettes[useScheme()];

/** Makes a hook that gives `define(palette)` as a style sheet for the current scheme. */
export function paletteStyles(define) {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
