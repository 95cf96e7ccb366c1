import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { palette, type PaletteColor } from '../../theme';
import type { IconSource } from '../common/AppIcon';
import { IconDisc } from '../common/IconDisc';

const RINGS = [
  { radius: 62, opacity: 0.5 },
  { radius: 82, opacity: 0.25 },
];

export function RangeRingEmblem({
  icon,
  color = 'primary',
}: {
  icon: IconSource;
  color?: PaletteColor;
}): ReactElement {
  const size = useIsSmallScreen() ? 120 : 168;
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-84 -84 168 168" style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={palette[color]}
            strokeOpacity={opacity}
            strokeDasharray="3 5"
          />
        ))}
      </Svg>
      <IconDisc icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
