import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { describeHourlySightings, formatHourRange } from '../../domain/patterns/findings';
import { formatCountedNoun } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useLoadHourlySightingsQuery } from '../../store/patternEndpoints';
import type { PatternScope } from '../../types/patterns';
import { HourlyBarChart } from '../charts/HourlyBarChart';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { PressTarget } from '../common/PressTarget';
import { FindingSentence } from './FindingSentence';
import { PatternCard } from './PatternCard';
import { PATTERN_CARDS } from './patternCards';

export function HourlySightingsCard({ scope }: { scope: PatternScope }): ReactElement {
  const navigation = useNavigation();
  const query = useFocusedQuery(useLoadHourlySightingsQuery, scope);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openHourTrips(hour: number): void {
    setIsSheetOpen(false);
    const title = `Sightings at ${formatHourRange(hour)}`;
    navigation.navigate('PatternTrips', { title, scope, dimension: 'hour', key: String(hour) });
  }

  return (
    <PatternCard cardId="hour" query={query} isEmpty={hours => hours.length === 0}>
      {hours => (
        <>
          <FindingSentence {...describeHourlySightings(hours)} />
          {/* A bar is narrower than MIN_TARGET_SIZE, so the whole chart opens a list of the hours. */}
          <PressTarget aria-label="List sightings by hour" onPress={() => setIsSheetOpen(true)}>
            <HourlyBarChart hours={hours} />
          </PressTarget>
          <AppText variant="caption" color="caption">
            Tap the chart for the trips behind each hour.
          </AppText>
          {isSheetOpen && (
            <ModalSheet title={PATTERN_CARDS.hour.title} isFlush onDismiss={() => setIsSheetOpen(false)}>
              {hours.map(({ hour, animalCount, tripCount }) => (
                <ListRow
                  key={hour}
                  title={formatHourRange(hour)}
                  subtitle={`${formatCountedNoun(animalCount, 'animal')} on ${formatCountedNoun(tripCount, 'trip')}`}
                  onPress={() => openHourTrips(hour)}
                />
              ))}
            </ModalSheet>
          )}
        </>
      )}
    </PatternCard>
  );
}
