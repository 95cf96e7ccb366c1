import type { ReactElement } from 'react';
import { FactsCard } from '../components/common/FactsCard';
import { NotesCard } from '../components/common/NotesCard';
import { RecordLoader } from '../components/common/RecordLoader';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { RecordLinksCard } from '../components/fieldRecord/RecordLinksCard';
import { presentSighting } from '../components/fieldRecord/recordPresentation';
import { DIRECTION_NAMES } from '../data/enumLabels';
import { getOwnPin } from '../domain/fieldRecordFormValues';
import { getSpeciesProfile } from '../domain/species';
import { capitalizeFirst } from '../domain/text';
import { formatMeasurement } from '../domain/units/measurementLabels';
import { useUnitSystem } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routeParams';
import { useFindSightingDetailQuery } from '../store/fieldRecordEndpoints';

export function SightingDetailScreen({ navigation, route }: RootScreenProps<'SightingDetail'>): ReactElement {
  const { sightingId } = route.params;
  const units = useUnitSystem();
  return (
    <RecordLoader query={useFindSightingDetailQuery(sightingId)}>
      {({ record: sighting, trip, photos }) => (
        <RecordDetailLayout
          record={{
            ...presentSighting(sighting, units),
            icon: { game: getSpeciesProfile(sighting.species).icon },
          }}
          overline={`${sighting.species} sighting`}
          timeZone={trip.timeZone}
          photos={photos}
          onEdit={() => navigation.navigate('SightingEditor', { tripId: trip.id, sightingId })}
        >
          <FactsCard
            title="Movement"
            facts={{
              Distance:
                sighting.distanceYd !== null && formatMeasurement(sighting.distanceYd, 'distance', units, 0),
              Heading: sighting.travelDir && capitalizeFirst(DIRECTION_NAMES[sighting.travelDir]),
            }}
          />
          <NotesCard notes={sighting.notes} />
          <RecordLinksCard point={getOwnPin(sighting) ?? trip} trip={trip} />
        </RecordDetailLayout>
      )}
    </RecordLoader>
  );
}
