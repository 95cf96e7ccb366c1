import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { palette, type PaletteColor } from '../../theme';
import type { IconSource } from '../common/AppIcon';
import { IconDisc } from '../common/IconDisc';

const SIZE = 168;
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
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={radius}
            fill="none"
            stroke={palette[color]}
            strokeOpacity={opacity}
            strokeDasharray="3 5"
          />
        ))}
      </Svg>
      <IconDisc icon={icon} color={color} size={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
