import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';

const CONTOUR_COUNT = 17;
const POINTS_PER_CONTOUR = 120;

/** Returns one closed contour around a summit. The distortion changes slowly with `level`, so contours never cross. */
function createContourPath(level: number): string {
  const points = Array.from({ length: POINTS_PER_CONTOUR }, (_, index) => {
    const angle = (index / POINTS_PER_CONTOUR) * 2 * Math.PI;
    const distortion =
      0.17 * Math.sin(3 * angle + level * 0.16) +
      0.08 * Math.sin(5 * angle + 1 - level * 0.2) +
      0.03 * Math.sin(9 * angle + level * 0.3);
    const radius = (10 + level * 13) * (1 + distortion);
    return `${(272 + 1.5 * radius * Math.cos(angle)).toFixed(1)} ${(72 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOURS_PATH = Array.from({ length: CONTOUR_COUNT }, (_, level) => createContourPath(level)).join('');

export function ContourTexture(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
        <Path
          d={CONTOURS_PATH}
          fill="none"
          stroke={palette.secondary}
          strokeOpacity={0.14}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
