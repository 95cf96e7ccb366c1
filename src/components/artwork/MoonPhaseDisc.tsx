import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { artworkPalette } from '../../theme';

interface Props {
  /** In [0, 1); 0 is new and 0.5 is full. */
  moonPhase: number;
  size: number;
}

/** Returns the lit region of a disc of radius 50: a semicircular limb closed by the elliptical terminator. */
function createLitPath(moonPhase: number): string {
  const terminatorRadius = 50 * Math.cos(2 * Math.PI * moonPhase);
  const isWaxing = moonPhase < 0.5;
  const isCrescent = terminatorRadius > 0;
  const terminatorSweep = Number(isWaxing !== isCrescent);
  return `M50 0A50 50 0 0 ${Number(isWaxing)} 50 100A${Math.abs(terminatorRadius).toFixed(2)} 50 0 0 ${terminatorSweep} 50 0Z`;
}

export function MoonPhaseDisc({ moonPhase, size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-1 -1 102 102">
        <Circle cx={50} cy={50} r={50} fill={artworkPalette.moonShadow} />
        <Path d={createLitPath(moonPhase)} fill={artworkPalette.moonLight} />
      </Svg>
    </View>
  );
}
