import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, palette, radii, type PaletteColor } from '../../theme';
import { AppIcon, type IconSource } from './AppIcon';

interface Props {
  icon: IconSource;
  color?: PaletteColor;
  size?: number;
  /** Fills the disc with `color`, as on a map pin, instead of tinting it. */
  isSolid?: boolean;
}

export function IconDisc({ icon, color = 'primary', size = 40, isSolid }: Props): ReactElement {
  const backgroundColor = applyOpacity(palette[color], isSolid ? 1 : 0.16);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <AppIcon
        icon={icon}
        size={Math.round(size * (isSolid ? 0.64 : 0.56))}
        color={isSolid ? 'onPrimary' : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
