import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { clampToRange } from '../../domain/arithmetic';
import { listSolunarPeriods } from '../../domain/astronomy/solunarPeriods';
import { DAY_LENGTH_MS } from '../../domain/time/durations';
import { toWallClock } from '../../domain/time/zonedTime';
import { applyOpacity, artworkPalette, palette, radii } from '../../theme';
import type { Astro, IsoInstant, TimeWindow } from '../../types/entities';
import { DayAxis } from '../charts/DayAxis';
import { VerticalStack } from '../common/Stacks';

interface Props {
  astro: Astro;
  timeZone: string;
  showsSolunar: boolean;
  /** Outlined on the bar; a span of no length shows as a line. */
  markedSpan: TimeWindow;
}

interface GradientStop {
  offset: number;
  color: string;
}

const TWILIGHT_FRACTION = 0.05;
const { night, twilight, daylight } = artworkPalette;

function createTwilightStops(fraction: number, colors: string[]): GradientStop[] {
  return colors.map((color, index) => ({
    color,
    offset: clampToRange(fraction + (index - 1) * TWILIGHT_FRACTION, 0, 1),
  }));
}

/** The local day from midnight to midnight. The card around it states the same times as text. */
export function DayBar({ astro, timeZone, showsSolunar, markedSpan }: Props): ReactElement {
  const gradientId = useId();

  function toDayFraction(instant: IsoInstant): number {
    return clampToRange(
      (toWallClock(instant, timeZone).getTime() - Date.parse(astro.date)) / DAY_LENGTH_MS,
      0,
      1,
    );
  }

  function getSpanStyle({ start, end }: TimeWindow): ViewStyle {
    const startFraction = toDayFraction(start);
    return { left: `${startFraction * 100}%`, width: `${(toDayFraction(end) - startFraction) * 100}%` };
  }

  const polarColor = astro.polarState === 'day' ? daylight : night;
  const stops = [
    ...(astro.polarState ? [0, 1].map(offset => ({ offset, color: polarColor })) : []),
    ...(astro.sunrise ? createTwilightStops(toDayFraction(astro.sunrise), [night, twilight, daylight]) : []),
    ...(astro.sunset ? createTwilightStops(toDayFraction(astro.sunset), [daylight, twilight, night]) : []),
  ].sort((first, second) => first.offset - second.offset);

  return (
    <VerticalStack aria-hidden gap={6}>
      <View style={styles.bar}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map(({ offset, color }, index) => (
                <Stop key={index} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        {showsSolunar &&
          listSolunarPeriods(astro).map(period => (
            <View
              key={period.kind + period.start}
              style={[styles.period, period.kind === 'Minor' && styles.minorPeriod, getSpanStyle(period)]}
            />
          ))}
        <View style={[styles.markedSpan, getSpanStyle(markedSpan)]} />
      </View>
      <DayAxis />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 44, overflow: 'hidden', borderRadius: radii.field },
  period: { position: 'absolute', bottom: 5, height: 32, borderRadius: 4, backgroundColor: palette.primary },
  minorPeriod: { height: 16, backgroundColor: applyOpacity(palette.primary, 0.65) },
  markedSpan: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: palette.onSurface,
  },
});
