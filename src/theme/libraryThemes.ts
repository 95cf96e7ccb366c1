import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { applyOpacity, palette } from './palette';
import { fontFamilies } from './typeScale';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    ...palette,
    onBackground: palette.onSurface,
    onSecondaryContainer: palette.onSurface,
    backdrop: applyOpacity(palette.scrim, 0.7),
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.onSurface,
    border: palette.outlineVariant,
    notification: palette.error,
  },
};
