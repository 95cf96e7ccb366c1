import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { HarvestFigures } from '../components/fieldRecord/HarvestFigures';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { presentHarvest } from '../components/fieldRecord/recordPresentation';
import { joinDetails } from '../domain/text';
import { useUnitSystem } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routeParams';
import { useFindHarvestDetailQuery } from '../store/fieldRecordEndpoints';

export function HarvestDetailScreen({ navigation, route }: RootScreenProps<'HarvestDetail'>): ReactElement {
  const { harvestId } = route.params;
  const units = useUnitSystem();
  return (
    <RecordLoader query={useFindHarvestDetailQuery(harvestId)}>
      {({ record: harvest, trip, photos }) => (
        <RecordDetailLayout
          record={presentHarvest(harvest, units)}
          overline={joinDetails([`${harvest.species} harvest`, harvest.weapon])}
          timeZone={trip.timeZone}
          notes={harvest.notes}
          photos={photos}
          trip={trip}
          onEdit={() => navigation.navigate('HarvestEditor', { tripId: trip.id, harvestId })}
        >
          <HarvestFigures harvest={harvest} />
        </RecordDetailLayout>
      )}
    </RecordLoader>
  );
}
