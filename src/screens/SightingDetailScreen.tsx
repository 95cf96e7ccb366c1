import type { ReactElement } from 'react';
import { CaptionedFigure } from '../components/common/CaptionedFigure';
import { RecordLoader } from '../components/common/RecordLoader';
import { HorizontalStack } from '../components/common/Stacks';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { presentSighting } from '../components/fieldRecord/recordPresentation';
import { DIRECTION_NAMES } from '../data/enumLabels';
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
          record={presentSighting(sighting, units)}
          overline={`${sighting.species} sighting`}
          timeZone={trip.timeZone}
          notes={sighting.notes}
          photos={photos}
          trip={trip}
          onEdit={() => navigation.navigate('SightingEditor', { tripId: trip.id, sightingId })}
        >
          {(sighting.distanceYd !== null || sighting.travelDir) && (
            <HorizontalStack wraps>
              {sighting.distanceYd !== null && (
                <CaptionedFigure
                  value={formatMeasurement(sighting.distanceYd, 'distance', units, 0)}
                  caption="Distance"
                />
              )}
              {sighting.travelDir && (
                <CaptionedFigure
                  value={capitalizeFirst(DIRECTION_NAMES[sighting.travelDir])}
                  caption="Heading"
                />
              )}
            </HorizontalStack>
          )}
        </RecordDetailLayout>
      )}
    </RecordLoader>
  );
}
