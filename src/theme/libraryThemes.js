import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { colors } from './colors';
import { fonts } from './typography';

export const paperTheme = {
  ...MD3DarkTheme,
  // Each weight of Barlow is its own family, so the weight itself stays normal.
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.mutedText,
    outlineVariant: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
    inverseSurface: colors.outline,
    inverseOnSurface: colors.text,
    inversePrimary: colors.primary,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};
