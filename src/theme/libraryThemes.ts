import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type ProviderProps } from 'react-native-paper';
import { applyOpacity, palette } from './palette';
import { fontFamilies } from './typeScale';

// MD3DarkTheme is not extended, because Paper's Babel plugin cannot map that import and bundles every component.
// Paper does not merge `colors` with its defaults: add here any other color that a new Paper component reads.
export const paperTheme: ProviderProps['theme'] = {
  version: 3,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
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
