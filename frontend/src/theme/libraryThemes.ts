import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { colors, tones } from './designTokens';

/** `AppRoot` merges this over Paper's light theme. */
export const PAPER_THEME = {
  fonts: configureFonts({ config: { fontFamily: 'devanagari-regular', letterSpacing: 0 } }),
  colors: {
    primary: tones.primary.foreground,
    error: tones.danger.foreground,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
  },
};

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: tones.primary.foreground,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.highlight,
  },
};
