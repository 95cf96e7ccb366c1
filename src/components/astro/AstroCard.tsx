import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listSolunarPeriods } from '../../domain/astronomy/solunarPeriods';
import { formatTimeSpan, formatZonedTime } from '../../domain/time/timeLabels';
import { useIsPro } from '../../hooks/storeHooks';
import { MoonPhaseDisc } from '../artwork/MoonPhaseDisc';
import { AppText } from '../common/AppText';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';
import { DayBar } from './DayBar';

interface Props extends Omit<ComponentProps<typeof DayBar>, 'showsSolunar'> {
  /** Calls out the next solunar period, for Pro. */
  periodNotice?: string;
}

const POLAR_LABELS = { day: 'Sun up all day', night: 'Sun down all day' };

function LabelledTime({ label, time }: { label: string; time: string | null }): ReactElement {
  return (
    <AppText variant="caption" color="caption">
      {time === null ? `No ${label.toLowerCase()}` : `${label} `}
      <AppText variant="captionStrong">{time}</AppText>
    </AppText>
  );
}

export function AstroCard({ astro, timeZone, markedSpan, periodNotice }: Props): ReactElement {
  const isPro = useIsPro();
  const periods = listSolunarPeriods(astro);
  return (
    <SurfaceCard>
      <HorizontalStack gap={12}>
        <MoonPhaseDisc moonPhase={astro.moonPhase} size={40} />
        <HorizontalStack fills wraps gap={4} style={styles.spread}>
          <VerticalStack>
            <AppText variant="heading">{astro.phaseName}</AppText>
            <AppText variant="caption" color="caption">
              {`${Math.round(astro.illuminationPct)}% illuminated`}
            </AppText>
          </VerticalStack>
          {astro.polarState ? (
            <AppText variant="captionStrong">{POLAR_LABELS[astro.polarState]}</AppText>
          ) : (
            <VerticalStack gap={2}>
              <LabelledTime
                label="Sunrise"
                time={astro.sunrise && formatZonedTime(astro.sunrise, timeZone)}
              />
              <LabelledTime label="Sunset" time={astro.sunset && formatZonedTime(astro.sunset, timeZone)} />
            </VerticalStack>
          )}
        </HorizontalStack>
      </HorizontalStack>
      <DayBar astro={astro} timeZone={timeZone} markedSpan={markedSpan} showsSolunar={isPro} />
      {isPro && periodNotice !== undefined && (
        <HorizontalStack>
          <TintedBadge icon="clock-outline" color="primary" label={periodNotice} />
        </HorizontalStack>
      )}
      {isPro && (
        <HorizontalStack wraps gap={2} style={[styles.spread, styles.periods]}>
          {['Major', 'Minor'].map(kind => (
            <VerticalStack key={kind} gap={2}>
              {periods
                .filter(period => period.kind === kind)
                .map(({ start, end }) => (
                  <LabelledTime key={start} label={kind} time={formatTimeSpan(start, end, timeZone)} />
                ))}
            </VerticalStack>
          ))}
        </HorizontalStack>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  periods: { alignItems: 'flex-start' },
});
