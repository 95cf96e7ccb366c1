import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { palette, type PaletteColor } from '../../theme';

interface Props {
  /** The filled part of the ring, in [0, 1]. */
  fraction: number;
  size: number;
  color: PaletteColor;
  children: ReactNode;
}

export function ProgressRing({ fraction, size, color, children }: Props): ReactElement {
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={palette.background} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
