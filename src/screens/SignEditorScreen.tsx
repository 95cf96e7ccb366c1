import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { SignSpotField, SignTimeField, SignTypesField } from '../components/fieldRecord/SignFields';
import { ChoiceField } from '../components/form/ChoiceField';
import { EditorLayout } from '../components/form/EditorLayout';
import { NotesField } from '../components/form/NotesField';
import { PinField } from '../components/location/PinField';
import { PhotosField } from '../components/photo/PhotosField';
import { createSignFormValues } from '../domain/fieldRecordFormValues';
import { createSpotLocation } from '../domain/trip/tripLocation';
import { signFormSchema } from '../domain/validation/fieldRecordSchemas';
import { useRecordEditor } from '../hooks/useRecordEditor';
import type { RootScreenProps } from '../navigation/routeParams';
import { useLoadSignEditorDataQuery, useSaveSignMutation } from '../store/fieldRecordEndpoints';
import { WITHOUT_RESULT_STATE } from '../store/journalApi';
import { FRESHNESS_LEVELS } from '../types/enums';
import type { SignEditorData } from '../types/readModels';

type Props = RootScreenProps<'SignEditor'>;

function SignForm({ data, navigation, route }: Props & { data: SignEditorData }): ReactElement {
  const [saveSign] = useSaveSignMutation(WITHOUT_RESULT_STATE);
  const editor = useRecordEditor({
    schema: signFormSchema,
    createInitialValues: (newId, now) => createSignFormValues(data, route.params.coordinates, newId, now),
    saveRecord: sign => saveSign(sign).unwrap(),
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorLayout editor={editor} title={data.record ? 'Edit sign' : 'New sign'} saveLabel="Save sign">
      <SignTypesField />
      <ChoiceField name="freshness" label="Freshness" options={FRESHNESS_LEVELS} />
      <PinField
        pickerTitle="Sign location"
        origin={data.trip ?? (data.spot && createSpotLocation(data.spot))}
      />
      <SignSpotField />
      <SignTimeField trip={data.trip} />
      <NotesField placeholder="Tree size, track direction, what it connects" />
      <PhotosField />
    </EditorLayout>
  );
}

export function SignEditorScreen(props: Props): ReactElement {
  const { signId, tripId, spotId } = props.route.params;
  return (
    <RecordLoader query={useLoadSignEditorDataQuery({ signId, tripId, spotId })}>
      {data => <SignForm {...props} data={data} />}
    </RecordLoader>
  );
}
