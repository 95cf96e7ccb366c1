import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountedNoun } from '../../domain/text';
import { formatCalendarDate } from '../../domain/time/timeLabels';
import { toZonedDate } from '../../domain/time/zonedTime';
import { formatMeasurement } from '../../domain/units/measurementLabels';
import { useUnitSystem } from '../../hooks/storeHooks';
import type { TripPressurePoint } from '../../types/patterns';
import { AppIcon } from '../common/AppIcon';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { PRESSURE_AXIS_WIDTH, PressurePlot } from './PressurePlot';
import { TickLabel } from './TickLabel';

function formatTripDate(point: TripPressurePoint | undefined): string | undefined {
  return point && formatCalendarDate(toZonedDate(point.startAt, point.timeZone), 'MMM d, yyyy');
}

/** `points` has at least two trips, which are spaced evenly whatever their dates. */
export const TripPressureChart = memo(function TripPressureChart({
  points,
}: {
  points: TripPressurePoint[];
}): ReactElement {
  const units = useUnitSystem();
  const pressuresHpa = points.map(point => point.pressureHpa);
  const range = [Math.min(...pressuresHpa), Math.max(...pressuresHpa)]
    .map(pressureHpa => formatMeasurement(pressureHpa, 'pressure', units))
    .join(' to ');
  return (
    <VerticalStack
      accessible
      role="img"
      aria-label={`Pressure on ${formatCountedNoun(points.length, 'trip')}, from ${range}`}
      gap={4}
    >
      <PressurePlot
        data={points.map(({ pressureHpa, isSuccess }, index) => ({
          x: index,
          pressureHpa,
          isMarked: isSuccess,
        }))}
        xDomain={[-1, points.length]}
        height={132}
        markerColor="primary"
      />
      <HorizontalStack wraps gap={4} style={styles.legend}>
        <TickLabel>{formatTripDate(points[0])}</TickLabel>
        <HorizontalStack gap={4}>
          <AppIcon icon="circle" size={10} color="primary" />
          <TickLabel color="onSurfaceVariant">Paid off</TickLabel>
        </HorizontalStack>
        <TickLabel>{formatTripDate(points.at(-1))}</TickLabel>
      </HorizontalStack>
    </VerticalStack>
  );
});

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', marginRight: PRESSURE_AXIS_WIDTH },
});
