import { useState, type ReactElement } from 'react';
import { ChoiceChip } from '../components/common/ChoiceChip';
import { LoadingState } from '../components/common/LoadingState';
import { MessageState } from '../components/common/MessageState';
import { OptionSheet } from '../components/common/OptionSheet';
import { QueryContent } from '../components/common/QueryContent';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { PositionFailureNotice } from '../components/location/PositionFailureNotice';
import { toSpotOption } from '../components/spot/toSpotOption';
import { TodayConditions } from '../components/today/TodayConditions';
import { useFocusedQuery } from '../hooks/useFocusedQuery';
import { useTodayLocation } from '../hooks/useTodayLocation';
import type { TabScreenProps } from '../navigation/routeParams';
import { useListSpotsQuery } from '../store/spotEndpoints';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const spotsQuery = useFocusedQuery(useListSpotsQuery, undefined);
  const spots = spotsQuery.data ?? [];
  const { location, isLocating, requestedStatus, selectLocation } = useTodayLocation(spots);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectPosition = (): void => selectLocation(null);
  const addSpotAction = { label: 'Add a spot', onPress: (): void => navigation.navigate('SpotEditor', {}) };
  const chooseSpotAction = { label: 'Choose a spot', onPress: (): void => setIsSheetOpen(true) };
  const notice = (
    <PositionFailureNotice
      status={requestedStatus}
      onRetry={selectPosition}
      alternativeAction={spots.length > 0 ? chooseSpotAction : addSpotAction}
    />
  );

  function renderContent(): ReactElement {
    if (location) return <TodayConditions location={location} notice={notice} />;
    if (isLocating) return <LoadingState />;
    return (
      <ScrollContent>
        {notice}
        <MessageState
          icon="weather-sunset-up"
          title="Where do you hunt?"
          message="Pick a place to see today's weather, moon, sunrise and sunset."
          action={{ label: 'Use my location', icon: 'crosshairs-gps', onPress: selectPosition }}
          secondaryAction={addSpotAction}
        />
      </ScrollContent>
    );
  }

  const locationChip = location && (
    <ChoiceChip
      label={location.name}
      accessibilityLabel={`${location.name}, change location`}
      icon="map-marker-outline"
      hasMenu
      onPress={chooseSpotAction.onPress}
    />
  );
  return (
    <TabScreenLayout title="Today" accessory={locationChip}>
      <QueryContent query={spotsQuery}>{renderContent}</QueryContent>
      {isSheetOpen && (
        <OptionSheet<string | null>
          title="Conditions at"
          options={[
            { value: null, label: 'My location', icon: 'crosshairs-gps' },
            ...spots.map(toSpotOption),
          ]}
          selectedValue={location?.spotId}
          onSelect={selectLocation}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </TabScreenLayout>
  );
}
