import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ICON_PATHS } from '../../data/iconPaths.generated';
import { artworkPalette, palette } from '../../theme';

const WIDTH = 390;
const HEIGHT = 320;
// One side of a pine from its tip down, as [half width, depth] fractions of its height.
const PINE_OUTLINE = [
  [0.09, 0.26],
  [0.05, 0.25],
  [0.15, 0.48],
  [0.09, 0.46],
  [0.21, 0.7],
  [0.13, 0.68],
  [0.27, 0.92],
  [0.03, 0.9],
  [0.03, 1.1],
] as const;
const FOREGROUND_PINES = [
  [0, 104],
  [30, 62],
  [60, 56],
  [304, 92],
  [336, 106],
  [366, 62],
  [392, 74],
] as const;

function createPinePath(centerX: number, baseY: number, height: number): string {
  const formatSide = (direction: number): string[] =>
    PINE_OUTLINE.map(
      ([halfWidth, depth]) =>
        `${(centerX + direction * halfWidth * height).toFixed(1)} ${(baseY - height + depth * height).toFixed(1)}`,
    );
  return `M${centerX} ${(baseY - height).toFixed(1)}L${[...formatSide(1), ...formatSide(-1).reverse()].join('L')}Z`;
}

function createTreeLinePath(baseY: number, spacing: number, meanHeight: number): string {
  const pines = Array.from({ length: Math.ceil(WIDTH / spacing) + 1 }, (_, index) =>
    createPinePath(
      index * spacing,
      baseY,
      meanHeight * (1 + 0.18 * Math.sin(index * 2.3) + 0.14 * Math.sin(index * 0.37)),
    ),
  );
  return `${pines.join('')}M0 ${baseY - 12}H${WIDTH}V${HEIGHT}H0Z`;
}

const FAR_TREES_PATH = createTreeLinePath(270, 8, 38);
const NEAR_TREES_PATH = createTreeLinePath(292, 11, 42);
const FOREGROUND_PINES_PATH = FOREGROUND_PINES.map(([centerX, height]) =>
  createPinePath(centerX, 314, height + 8),
).join('');
const KNOLL_PATH = `M-2 306Q195 272 392 306V${HEIGHT + 2}H-2Z`;

/** Fills the available width. A smaller `height` crops the sky. */
export function DawnLandscape({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${HEIGHT - height} ${WIDTH} ${height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={HEIGHT - height * 0.92}
            x2={0}
            y2={228}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={palette.background} />
            <Stop offset={0.52} stopColor={artworkPalette.skyHaze} />
            <Stop offset={1} stopColor={artworkPalette.skyGlow} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT - 20} fill={`url(#${gradientId})`} />
        <Circle cx={195} cy={218} r={62} fill={artworkPalette.sun} />
        <Path d={FAR_TREES_PATH} fill={artworkPalette.farTrees} />
        <Path d={NEAR_TREES_PATH} fill={artworkPalette.nearTrees} />
        <Path d={FOREGROUND_PINES_PATH} fill={palette.background} />
        <Path d={KNOLL_PATH} fill={palette.background} />
        <Path
          d={ICON_PATHS.deer.path}
          fill={palette.background}
          transform="translate(140 184) scale(0.215)"
        />
      </Svg>
    </View>
  );
}
