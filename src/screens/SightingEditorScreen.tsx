import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { AnimalFields } from '../components/fieldRecord/AnimalFields';
import { RecordTimeField } from '../components/fieldRecord/RecordTimeField';
import { TravelDirectionField } from '../components/fieldRecord/TravelDirectionField';
import { CountStepper } from '../components/form/CountStepper';
import { EditorLayout } from '../components/form/EditorLayout';
import { MeasurementFields } from '../components/form/MeasurementFields';
import { NotesField } from '../components/form/NotesField';
import { PinField } from '../components/location/PinField';
import { PhotosField } from '../components/photo/PhotosField';
import { createSightingFormValues } from '../domain/fieldRecordFormValues';
import { sightingFormSchema } from '../domain/validation/fieldRecordSchemas';
import { useRecordEditor } from '../hooks/useRecordEditor';
import type { RootScreenProps } from '../navigation/routeParams';
import { useSaveSightingMutation } from '../store/fieldRecordEndpoints';
import { WITHOUT_RESULT_STATE } from '../store/journalApi';
import { useFindTripDetailQuery } from '../store/tripEndpoints';
import type { TripRecords } from '../types/readModels';

type Props = RootScreenProps<'SightingEditor'>;

function SightingForm({ records, navigation, route }: Props & { records: TripRecords }): ReactElement {
  const [saveSighting] = useSaveSightingMutation(WITHOUT_RESULT_STATE);
  const { sightingId } = route.params;
  const { trip } = records;
  const editor = useRecordEditor({
    schema: sightingFormSchema,
    createInitialValues: (newId, now) => createSightingFormValues(records, sightingId ?? newId, now),
    saveRecord: sighting => saveSighting(sighting).unwrap(),
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorLayout
      editor={editor}
      title={sightingId ? 'Edit sighting' : 'New sighting'}
      saveLabel="Save sighting"
    >
      <AnimalFields color="sighting" />
      <CountStepper />
      <RecordTimeField name="seenAt" trip={trip} timeZone={trip.timeZone} />
      <MeasurementFields names={['distanceYd']} />
      <TravelDirectionField />
      <PinField pickerTitle="Sighting location" origin={trip} isOptional />
      <NotesField placeholder="What they were doing, where they came from" />
      <PhotosField />
    </EditorLayout>
  );
}

export function SightingEditorScreen(props: Props): ReactElement {
  return (
    <RecordLoader query={useFindTripDetailQuery(props.route.params.tripId)}>
      {records => <SightingForm {...props} records={records} />}
    </RecordLoader>
  );
}
