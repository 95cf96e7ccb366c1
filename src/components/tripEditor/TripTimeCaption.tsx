import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { computeAstro } from '../../domain/astronomy';
import { computeMoonPhase } from '../../domain/astronomy/moonPhase';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { formatTimeSpan, formatZonedDay, formatZonedTime } from '../../domain/time/timeLabels';
import { toZonedClockTime, toZonedDate } from '../../domain/time/zonedTime';
import type { TripSpan } from '../../domain/trip/tripTimes';
import type { Coordinates, IsoInstant } from '../../types/entities';
import { MoonPhaseDisc } from '../artwork/MoonPhaseDisc';
import { AppText } from '../common/AppText';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  span: TripSpan;
  location: Coordinates | null;
  now: IsoInstant;
}

export function TripTimeCaption({ span: { startAt, endAt, timeZone }, location, now }: Props): ReactElement {
  const date = toZonedDate(startAt, timeZone);
  const sunEvent = toZonedClockTime(startAt, timeZone) < '12:00' ? 'sunrise' : 'sunset';
  const sunEventAt = location && computeAstro({ ...location, date, timeZone })[sunEvent];
  return (
    <HorizontalStack>
      <MoonPhaseDisc moonPhase={computeMoonPhase(date, timeZone)} size={17} />
      <AppText variant="caption" color="caption" style={styles.text}>
        {joinDetails([
          formatZonedDay(startAt, timeZone, now),
          formatTimeSpan(startAt, endAt, timeZone),
          sunEventAt && `${capitalizeFirst(sunEvent)} ${formatZonedTime(sunEventAt, timeZone)}`,
        ])}
      </AppText>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
