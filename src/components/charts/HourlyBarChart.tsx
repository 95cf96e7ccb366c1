import { memo, type ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Bar, VictoryBar } from 'victory-native';
import { findPeakHour } from '../../domain/patterns/findings';
import { palette } from '../../theme';
import type { HourlySightings } from '../../types/patterns';
import { VerticalStack } from '../common/Stacks';
import { ChartCanvas } from './ChartCanvas';
import { getGroupFillColor } from './groupAppearance';
import { SeriesPath } from './SeriesPath';
import { DayAxis } from './DayAxis';

const HOURS_PER_DAY = 24;
const HEIGHT = 88;
const BAR_GAP = 3;
/** Added to every bar, so that an hour without sightings is still marked. */
const BASE_BAR_HEIGHT = 2;

/** `hours` is not empty. */
export const HourlyBarChart = memo(function HourlyBarChart({
  hours,
}: {
  hours: HourlySightings[];
}): ReactElement {
  const peak = findPeakHour(hours);
  const heightPerAnimal =
    (HEIGHT - BASE_BAR_HEIGHT) / Math.max(...hours.map(({ animalCount }) => animalCount));
  const bars = Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const sightings = hours.find(candidate => candidate.hour === hour);
    return {
      x: hour + 0.5,
      y: BASE_BAR_HEIGHT + (sightings?.animalCount ?? 0) * heightPerAnimal,
      fill: palette[sightings ? getGroupFillColor(sightings, sightings === peak) : 'outlineVariant'],
    };
  });
  return (
    <VerticalStack gap={4}>
      <ChartCanvas height={HEIGHT}>
        {width => (
          <VictoryBar
            standalone={false}
            groupComponent={<G />}
            width={width}
            height={HEIGHT}
            padding={0}
            domain={{ x: [0, HOURS_PER_DAY], y: [0, HEIGHT] }}
            data={bars}
            dataComponent={<Bar pathComponent={<SeriesPath />} />}
            barWidth={width / HOURS_PER_DAY - BAR_GAP}
            cornerRadius={BASE_BAR_HEIGHT}
            style={{ data: { fill: ({ datum }) => datum.fill } }}
          />
        )}
      </ChartCanvas>
      <DayAxis />
    </VerticalStack>
  );
});
