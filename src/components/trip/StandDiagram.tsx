import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { STAND_TYPE_ICONS } from '../../data/standIcons';
import { getPolarOffset } from '../../domain/arithmetic';
import { layOutStandDiagram } from '../../domain/trip/standDiagramLayout';
import { DISPLAY_UNITS } from '../../domain/units/unitDefinitions';
import { toBearingDeg } from '../../domain/wind';
import { useUnitSystem } from '../../hooks/storeHooks';
import { palette } from '../../theme';
import type { Trip } from '../../types/entities';
import type { WindDirection } from '../../types/enums';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import type { RecordPresentation } from '../fieldRecord/recordPresentation';

interface Props {
  trip: Trip;
  windDir: WindDirection | null;
  records: RecordPresentation[];
}

const RADIUS = 240;
const RING_STEP = 40;
const RING_OPACITIES = [0.42, 0.34, 0.24, 0.15, 0.08];
const CONE_LENGTH = 140;
const CONE_HALF_ANGLE_DEG = 17;
const STAND_SIZE = 34;
const PIN_SIZE = 24;
const MAX_PIN_COUNT = 8;

function createConePath(windFromDeg: number): string {
  const left = getPolarOffset(windFromDeg + 180 - CONE_HALF_ANGLE_DEG, CONE_LENGTH);
  const right = getPolarOffset(windFromDeg + 180 + CONE_HALF_ANGLE_DEG, CONE_LENGTH);
  return `M0 0L${left.x} ${left.y}A${CONE_LENGTH} ${CONE_LENGTH} 0 0 1 ${right.x} ${right.y}Z`;
}

/** Range rings, the scent cone and the trip's pins, north up, centred on its parent's top-left corner. */
export function StandDiagram({ trip, windDir, records }: Props): ReactElement {
  const groundId = useId();
  const coneId = useId();
  const units = useUnitSystem();
  const { ringSpacing, placements } = layOutStandDiagram(
    trip,
    records.filter(record => record.pin).slice(-MAX_PIN_COUNT),
    units,
  );
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={groundId} cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={palette.secondaryContainer} stopOpacity={0.42} />
            <Stop offset={1} stopColor={palette.secondaryContainer} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={coneId} cx={0} cy={0} r={CONE_LENGTH} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={palette.weather} stopOpacity={0.55} />
            <Stop offset={1} stopColor={palette.weather} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill={`url(#${groundId})`} />
        {RING_OPACITIES.map((opacity, index) => (
          <Circle
            key={opacity}
            r={(index + 1) * RING_STEP}
            fill="none"
            stroke={palette.sign}
            strokeOpacity={opacity}
            strokeDasharray="3 5"
          />
        ))}
        {windDir && windDir !== 'calm' && (
          <Path d={createConePath(toBearingDeg(windDir))} fill={`url(#${coneId})`} />
        )}
      </Svg>
      <AppText variant="tick" color="onSurfaceVariant" allowFontScaling={false} style={styles.ringLabel}>
        {`${3 * ringSpacing} ${DISPLAY_UNITS.distance[units].symbol}`}
      </AppText>
      {placements.map(({ item, bearingDeg, ringCount }) => {
        const { x, y } = getPolarOffset(bearingDeg, ringCount * RING_STEP);
        return (
          <View key={item.id} style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
            <IconDisc icon={item.icon} color={item.type} size={PIN_SIZE} isSolid />
          </View>
        );
      })}
      <IconDisc
        icon={trip.standType ? { game: STAND_TYPE_ICONS[trip.standType] } : 'map-marker'}
        size={STAND_SIZE}
        isSolid
      />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    position: 'absolute',
    left: -RADIUS,
    top: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: { position: 'absolute' },
  ringLabel: { position: 'absolute', transform: [{ translateX: -3 * RING_STEP }] },
});
