import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createWeatherTimeline,
  describeWeatherTimeline,
  formatCompactHour,
  TIMELINE_DOMAIN,
  type TimelineHour,
} from '../../domain/charts/weatherTimeline';
import { formatMagnitude } from '../../domain/units/measurementLabels';
import { classifyWind } from '../../domain/wind';
import { useUnitSystem } from '../../hooks/storeHooks';
import type { HourlyWeatherPoint, IsoInstant } from '../../types/entities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { PRESSURE_AXIS_WIDTH, PressurePlot } from './PressurePlot';
import { TickLabel } from './TickLabel';

interface Props {
  points: HourlyWeatherPoint[];
  timeZone: string;
  markerAt: IsoInstant;
  markerLabel: string;
}

function DownwindArrow({ hour }: { hour: TimelineHour }): ReactNode {
  if (classifyWind(hour) === 'calm')
    return <AppIcon icon="circle-outline" size={10} color="onSurfaceVariant" />;
  if (hour.windDirDeg === null) return null;
  return (
    <View style={{ transform: [{ rotate: `${hour.windDirDeg + 180}deg` }] }}>
      <AppIcon icon="navigation" size={16} color="onSurfaceVariant" />
    </View>
  );
}

function MissingDataCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="caption">
      {text}
    </AppText>
  );
}

export const WeatherTimelineChart = memo(function WeatherTimelineChart({
  points,
  timeZone,
  markerAt,
  markerLabel,
}: Props): ReactElement {
  const units = useUnitSystem();
  const timeline = createWeatherTimeline(points, markerAt);
  const summary = describeWeatherTimeline(timeline, timeZone, units);
  if (summary === '') return <MissingDataCaption text="No hourly pressure or wind for this time." />;

  const pressureData = timeline.hours.map(({ hourOffset, pressureHpa }) => ({
    x: hourOffset,
    pressureHpa,
    isMarked: hourOffset === 0,
  }));
  return (
    <VerticalStack accessible role="img" aria-label={`24-hour timeline. ${summary}`} gap={2}>
      {pressureData.some(datum => datum.pressureHpa !== null) ? (
        <PressurePlot data={pressureData} xDomain={TIMELINE_DOMAIN} height={84} markerColor="onSurface" />
      ) : (
        <MissingDataCaption text="No hourly pressure for this time." />
      )}
      <HorizontalStack gap={0} style={styles.columns}>
        {timeline.columns.map(hour => (
          <VerticalStack key={hour.hourOffset} fills gap={3} style={styles.column}>
            <View style={styles.arrow}>
              <DownwindArrow hour={hour} />
            </View>
            <TickLabel color="onSurface">
              {hour.windSpeedKph === null ? '–' : formatMagnitude(hour.windSpeedKph, 'speed', units, 0)}
            </TickLabel>
            <TickLabel style={styles.hourLabel}>
              {hour.hourOffset === 0 ? markerLabel : formatCompactHour(hour.time, timeZone)}
            </TickLabel>
          </VerticalStack>
        ))}
      </HorizontalStack>
    </VerticalStack>
  );
});

const styles = StyleSheet.create({
  columns: { marginRight: PRESSURE_AXIS_WIDTH },
  column: { alignItems: 'center' },
  arrow: { height: 18, justifyContent: 'center' },
  // Wider than a column on a small phone, so that markerLabel does not wrap.
  hourLabel: { width: 44 },
});
