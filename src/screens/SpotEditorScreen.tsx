import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { EditorLayout } from '../components/form/EditorLayout';
import { NameField } from '../components/form/NameField';
import { NotesField } from '../components/form/NotesField';
import { PinField } from '../components/location/PinField';
import { spotFormSchema } from '../domain/validation/spotFormSchema';
import { useRecordEditor } from '../hooks/useRecordEditor';
import type { RootScreenProps } from '../navigation/routeParams';
import { WITHOUT_RESULT_STATE } from '../store/journalApi';
import { useFindSpotQuery, useSaveSpotMutation } from '../store/spotEndpoints';
import type { Spot } from '../types/entities';

type Props = RootScreenProps<'SpotEditor'>;

function SpotForm({ storedSpot, navigation, route }: Props & { storedSpot?: Spot }): ReactElement {
  const [saveSpot] = useSaveSpotMutation(WITHOUT_RESULT_STATE);
  const editor = useRecordEditor({
    schema: spotFormSchema,
    createInitialValues: newId => ({
      id: storedSpot?.id ?? newId,
      name: storedSpot?.name ?? '',
      pin: storedSpot ? { lat: storedSpot.lat, lon: storedSpot.lon } : (route.params.coordinates ?? null),
      notes: storedSpot?.notes ?? '',
    }),
    saveRecord: spot => saveSpot(spot).unwrap(),
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorLayout editor={editor} title={storedSpot ? 'Edit spot' : 'New spot'} saveLabel="Save spot">
      <NameField name="name" label="Spot name" placeholder="Like Oak Ridge Ladder" />
      <PinField pickerTitle="Spot location" />
      <NotesField placeholder="Access route, best winds, shooting lanes" />
    </EditorLayout>
  );
}

export function SpotEditorScreen(props: Props): ReactElement {
  const { spotId } = props.route.params;
  const query = useFindSpotQuery(spotId ?? skipToken);
  if (!spotId) return <SpotForm {...props} />;
  return <RecordLoader query={query}>{spot => <SpotForm {...props} storedSpot={spot} />}</RecordLoader>;
}
