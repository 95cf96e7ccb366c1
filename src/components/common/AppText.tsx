import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FIXED_LAYOUT_FONT_SCALE,
  palette,
  typeScale,
  type PaletteColor,
  type TypeVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: PaletteColor;
  align?: 'center' | 'right';
}

const LARGE_FONT_SIZE = 22;
const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={
        typeScale[variant].fontSize >= LARGE_FONT_SIZE ? FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typeScale[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
