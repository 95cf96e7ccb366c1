import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS, type GameIconName } from '../../data/iconPaths.generated';
import { palette, type PaletteColor } from '../../theme';

/** A Material Design icon's name, or `{ game }` for a species or sign icon. */
export type IconSource = MaterialDesignIconsIconName | { game: GameIconName };

interface Props {
  icon: IconSource;
  size?: number;
  color?: PaletteColor;
}

export function AppIcon({ icon, size = 24, color = 'onSurface' }: Props): ReactElement {
  if (typeof icon === 'string')
    return <MaterialDesignIcons aria-hidden name={icon} size={size} color={palette[color]} />;
  const { viewBoxSize, path } = ICON_PATHS[icon.game];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Path d={path} fill={palette[color]} />
      </Svg>
    </View>
  );
}
