import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getPolarOffset, RADIANS_PER_DEGREE } from '../../domain/arithmetic';
import { getSuccessPct, hasSufficientSample } from '../../domain/patterns/successRates';
import { toBearingDeg, toCompassPoint } from '../../domain/wind';
import { MIN_TARGET_SIZE, palette } from '../../theme';
import type { CompassPoint } from '../../types/enums';
import type { PatternGroup } from '../../types/patterns';
import { PressTarget } from '../common/PressTarget';
import {
  formatGroupAccessibilityLabel,
  getGroupFillColor,
  getGroupTextColor,
  type RateChartProps,
} from './groupAppearance';
import { TickLabel } from './TickLabel';

const SIZE = 216;
const CENTER = SIZE / 2;
/** The radius of a rate of 100%. */
const OUTER_RADIUS = 72;
const LABEL_RADIUS = 93;
const LABEL_WIDTH = 60;
const SECTOR_HALF_ANGLE_DEG = 20;

function getGroupBearingDeg(group: PatternGroup): number {
  return toBearingDeg(group.key as CompassPoint);
}

function createSectorPath(group: PatternGroup): string {
  const radius = (OUTER_RADIUS * getSuccessPct(group)) / 100;
  const start = getPolarOffset(getGroupBearingDeg(group) - SECTOR_HALF_ANGLE_DEG, radius);
  const end = getPolarOffset(getGroupBearingDeg(group) + SECTOR_HALF_ANGLE_DEG, radius);
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}Z`;
}

function DirectionButton({ group, onPress }: { group: PatternGroup; onPress(): void }): ReactElement {
  const { x, y } = getPolarOffset(getGroupBearingDeg(group), LABEL_RADIUS);
  return (
    <PressTarget
      aria-label={formatGroupAccessibilityLabel(group)}
      onPress={onPress}
      style={[
        styles.directionButton,
        { left: CENTER + x - LABEL_WIDTH / 2, top: CENTER + y - MIN_TARGET_SIZE / 2 },
      ]}
    >
      <TickLabel color={getGroupTextColor(group)}>{group.key}</TickLabel>
      {group.tripCount > 0 && (
        <TickLabel style={styles.sample}>{`${group.successCount}/${group.tripCount}`}</TickLabel>
      )}
    </PressTarget>
  );
}

/** `groups` are the eight compass points. A sector's radius is proportional to its rate. */
export function WindRoseChart({ groups, bestGroup, onSelectGroup }: RateChartProps): ReactElement {
  const touchedGroup = useRef<PatternGroup>(undefined);

  function recordTouchedGroup({ nativeEvent }: GestureResponderEvent): void {
    const bearingDeg =
      Math.atan2(nativeEvent.locationX - CENTER, CENTER - nativeEvent.locationY) / RADIANS_PER_DEGREE;
    touchedGroup.current = groups.find(group => group.key === toCompassPoint(bearingDeg));
  }

  return (
    <View style={styles.chart}>
      {/* Screen readers and keyboards use the DirectionButtons instead. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="wind-rose"
        onPressIn={recordTouchedGroup}
        onPress={() => touchedGroup.current && onSelectGroup(touchedGroup.current)}
      >
        <Svg width={SIZE} height={SIZE} viewBox={`${-CENTER} ${-CENTER} ${SIZE} ${SIZE}`}>
          <Circle r={OUTER_RADIUS} fill="none" stroke={palette.outlineVariant} />
          <Circle r={OUTER_RADIUS / 2} fill="none" stroke={palette.outlineVariant} />
          {groups
            .filter(group => group.successCount > 0)
            .map(group => (
              <Path
                key={group.key}
                d={createSectorPath(group)}
                fillOpacity={hasSufficientSample(group) ? 1 : 0.6}
                fill={palette[getGroupFillColor(group, group === bestGroup)]}
              />
            ))}
        </Svg>
      </Pressable>
      {groups.map(group => (
        <DirectionButton key={group.key} group={group} onPress={() => onSelectGroup(group)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE },
  directionButton: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  sample: { marginTop: -2 },
});
