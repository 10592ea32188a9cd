import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { COLORS, type Colors } from './colors';

function createTheme(baseTheme: Theme, { background, card, text, border }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border } };
}

export const NAVIGATION_THEMES = {
  light: createTheme(DefaultTheme, COLORS.light),
  dark: createTheme(DarkTheme, COLORS.dark),
};
