import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DeferredContent } from '../components/common/DeferredContent';
import { DeleteRecordButton } from '../components/common/DeleteRecordButton';
import { HeroScrollLayout } from '../components/common/HeroScrollLayout';
import { IconAction } from '../components/common/IconAction';
import { LabelledSection } from '../components/common/LabelledSection';
import { NotesCard } from '../components/common/NotesCard';
import { RecordLoader } from '../components/common/RecordLoader';
import { presentTripRecords } from '../components/fieldRecord/recordPresentation';
import { RecordTimeline } from '../components/fieldRecord/RecordTimeline';
import { PhotoStrip } from '../components/photo/PhotoStrip';
import { AddRecordBar } from '../components/trip/AddRecordBar';
import { TripConditions } from '../components/trip/TripConditions';
import { DIAGRAM_HEIGHT, TripDetailHeader } from '../components/trip/TripDetailHeader';
import { TripEndSection } from '../components/trip/TripEndSection';
import { TripSetupCard } from '../components/trip/TripSetupCard';
import { TripWeatherCard } from '../components/weather/TripWeatherCard';
import { formatLocationName } from '../domain/geography';
import { describeTripDeletion } from '../domain/trip/tripDeletion';
import { useUnitSystem } from '../hooks/storeHooks';
import { useCurrentInstant } from '../hooks/useCurrentInstant';
import { useStartTrip } from '../hooks/useStartTrip';
import type { RootScreenProps } from '../navigation/routeParams';
import { useDeleteTripMutation, useFindTripDetailQuery } from '../store/tripEndpoints';
import type { TripDetail } from '../types/readModels';

function TripDetailContent({ detail }: { detail: TripDetail }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentInstant();
  const startTrip = useStartTrip();
  const [deleteTrip] = useDeleteTripMutation();
  const records = presentTripRecords(detail, useUnitSystem());
  const { trip, photos } = detail;
  const editButton = (
    <IconAction
      icon="pencil-outline"
      label="Edit trip"
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );

  return (
    <>
      <HeroScrollLayout
        title={formatLocationName(trip)}
        actions={editButton}
        collapseOffset={DIAGRAM_HEIGHT / 2}
      >
        <TripDetailHeader detail={detail} records={records} now={now} />
        <TripEndSection trip={trip} now={now} />
        <RecordTimeline trip={trip} records={records} />
        <TripWeatherCard trip={trip} weather={detail.weather} />
        <DeferredContent>
          <TripConditions detail={detail} now={now} />
          <TripSetupCard trip={trip} />
          <NotesCard notes={trip.notes} />
          {photos.length > 0 && (
            <LabelledSection label="Photos">
              <PhotoStrip photos={photos} />
            </LabelledSection>
          )}
          <ActionButton
            label="Hunt here again"
            icon="repeat"
            onPress={() => startTrip({ templateTripId: trip.id })}
          />
          <DeleteRecordButton
            noun="trip"
            message={describeTripDeletion(detail)}
            deleteRecord={() => deleteTrip(trip.id).unwrap()}
          />
        </DeferredContent>
      </HeroScrollLayout>
      <AddRecordBar trip={trip} photos={photos} />
    </>
  );
}

export function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>): ReactElement {
  return (
    <RecordLoader query={useFindTripDetailQuery(route.params.tripId)}>
      {detail => <TripDetailContent detail={detail} />}
    </RecordLoader>
  );
}
