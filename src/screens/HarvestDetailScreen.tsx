import type { ReactElement } from 'react';
import { NotesCard } from '../components/common/NotesCard';
import { RecordLoader } from '../components/common/RecordLoader';
import { HarvestFiguresCard } from '../components/fieldRecord/HarvestFiguresCard';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { RecordLinksCard } from '../components/fieldRecord/RecordLinksCard';
import { presentHarvest } from '../components/fieldRecord/recordPresentation';
import { getOwnPin } from '../domain/fieldRecordFormValues';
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
          photos={photos}
          onEdit={() => navigation.navigate('HarvestEditor', { tripId: trip.id, harvestId })}
        >
          <HarvestFiguresCard harvest={harvest} />
          <NotesCard notes={harvest.notes} />
          <RecordLinksCard point={getOwnPin(harvest) ?? trip} trip={trip} />
        </RecordDetailLayout>
      )}
    </RecordLoader>
  );
}
