import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, G, Line, LinearGradient, Stop } from 'react-native-svg';
import { Area, Point, VictoryArea, VictoryScatter } from 'victory-native';
import { computePressureTicks } from '../../domain/charts/pressureAxis';
import { useUnitSystem } from '../../hooks/storeHooks';
import { palette, typeScale, type PaletteColor } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import { SeriesPath } from './SeriesPath';
import { TickLabel } from './TickLabel';

interface PressureDatum {
  x: number;
  /** Null leaves a gap in the line. */
  pressureHpa: number | null;
  isMarked: boolean;
}

interface Props {
  /** At least one `pressureHpa` is not null. */
  data: PressureDatum[];
  xDomain: [number, number];
  height: number;
  markerColor: PaletteColor;
}

/** The width of the tick labels, to the right of the plot. */
export const PRESSURE_AXIS_WIDTH = 36;
const UPPER_TICK_Y = 8;
const HEIGHT_BELOW_LOWER_TICK = 16;

export function PressurePlot({ data, xDomain, height, markerColor }: Props): ReactElement {
  const gradientId = useId();
  const pressuresHpa = data.flatMap(datum => datum.pressureHpa ?? []);
  const { lower, upper } = computePressureTicks(pressuresHpa, useUnitSystem());
  const lowerTickY = height - HEIGHT_BELOW_LOWER_TICK;
  const hpaPerPoint = (upper.pressureHpa - lower.pressureHpa) / (lowerTickY - UPPER_TICK_Y);
  const baselineHpa = lower.pressureHpa - HEIGHT_BELOW_LOWER_TICK * hpaPerPoint;
  const yDomain: [number, number] = [baselineHpa, upper.pressureHpa];
  const ticks = [
    { label: upper.label, y: UPPER_TICK_Y },
    { label: lower.label, y: lowerTickY },
  ];
  const seriesProps = {
    standalone: false,
    groupComponent: <G />,
    height,
    padding: { top: UPPER_TICK_Y, right: PRESSURE_AXIS_WIDTH },
    domain: { x: xDomain, y: yDomain },
    y: 'pressureHpa',
  };

  return (
    <View>
      <ChartCanvas height={height}>
        {width => (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={palette.weather} stopOpacity={0.36} />
                <Stop offset={1} stopColor={palette.weather} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {ticks.map(({ y }) => (
              <Line key={y} x2={width - PRESSURE_AXIS_WIDTH} y1={y} y2={y} stroke={palette.outlineVariant} />
            ))}
            <VictoryArea
              {...seriesProps}
              width={width}
              data={data}
              dataComponent={<Area pathComponent={<SeriesPath />} />}
              y0={() => baselineHpa}
              interpolation="monotoneX"
              style={{ data: { fill: `url(#${gradientId})`, stroke: palette.weather, strokeWidth: 2 } }}
            />
            <VictoryScatter
              {...seriesProps}
              width={width}
              data={data.filter(datum => datum.isMarked && datum.pressureHpa !== null)}
              dataComponent={<Point pathComponent={<SeriesPath />} />}
              size={5}
              style={{ data: { fill: palette[markerColor], stroke: palette.surface, strokeWidth: 1.5 } }}
            />
          </>
        )}
      </ChartCanvas>
      {ticks.map(({ label, y }) => (
        <TickLabel key={y} style={[styles.tickLabel, { top: y - typeScale.tick.lineHeight / 2 }]}>
          {label}
        </TickLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', right: 0 },
});
