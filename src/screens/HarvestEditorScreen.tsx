import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { AnimalFields } from '../components/fieldRecord/AnimalFields';
import { HarvestMeasurementFields } from '../components/fieldRecord/HarvestMeasurementFields';
import { RecordTimeField } from '../components/fieldRecord/RecordTimeField';
import { EditorLayout } from '../components/form/EditorLayout';
import { NotesField } from '../components/form/NotesField';
import { PinField } from '../components/location/PinField';
import { PhotosField } from '../components/photo/PhotosField';
import { createHarvestFormValues } from '../domain/fieldRecordFormValues';
import { harvestFormSchema } from '../domain/validation/fieldRecordSchemas';
import { useRecordEditor } from '../hooks/useRecordEditor';
import type { RootScreenProps } from '../navigation/routeParams';
import { useSaveHarvestMutation } from '../store/fieldRecordEndpoints';
import { WITHOUT_RESULT_STATE } from '../store/journalApi';
import { useFindTripDetailQuery } from '../store/tripEndpoints';
import type { TripRecords } from '../types/readModels';

type Props = RootScreenProps<'HarvestEditor'>;

function HarvestForm({ records, navigation, route }: Props & { records: TripRecords }): ReactElement {
  const [saveHarvest] = useSaveHarvestMutation(WITHOUT_RESULT_STATE);
  const { harvestId } = route.params;
  const { trip } = records;
  const editor = useRecordEditor({
    schema: harvestFormSchema,
    createInitialValues: (newId, now) => createHarvestFormValues(records, harvestId ?? newId, now),
    saveRecord: harvest => saveHarvest(harvest).unwrap(),
    onSaved: ({ id }) =>
      harvestId ? navigation.goBack() : navigation.replace('HarvestDetail', { harvestId: id }),
  });

  return (
    <EditorLayout editor={editor} title={harvestId ? 'Edit harvest' : 'New harvest'} saveLabel="Save harvest">
      <AnimalFields color="harvest" />
      <PhotosField />
      <HarvestMeasurementFields />
      <RecordTimeField name="harvestedAt" trip={trip} timeZone={trip.timeZone} />
      <PinField pickerTitle="Harvest location" origin={trip} isOptional />
      <NotesField placeholder="The story, the shot, the recovery" />
    </EditorLayout>
  );
}

export function HarvestEditorScreen(props: Props): ReactElement {
  return (
    <RecordLoader query={useFindTripDetailQuery(props.route.params.tripId)}>
      {records => <HarvestForm {...props} records={records} />}
    </RecordLoader>
  );
}
