import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { EditorLayout } from '../components/form/EditorLayout';
import { TripFields } from '../components/tripEditor/TripFields';
import { createTripFormValues } from '../domain/trip/tripFormValues';
import { tripFormSchema } from '../domain/validation/tripFormSchema';
import { selectPullTarget } from '../domain/weather/manualWeather';
import { useRecordEditor } from '../hooks/useRecordEditor';
import { useWeatherPull } from '../hooks/useWeatherPull';
import type { RootScreenProps } from '../navigation/routeParams';
import { WITHOUT_RESULT_STATE } from '../store/journalApi';
import { useLoadTripEditorDataQuery, useSaveTripMutation } from '../store/tripEndpoints';
import type { TripEditorData } from '../types/readModels';

type Props = RootScreenProps<'TripEditor'>;

function TripForm({ data, navigation, route }: Props & { data: TripEditorData }): ReactElement {
  const [saveTrip] = useSaveTripMutation(WITHOUT_RESULT_STATE);
  const { canPull, startPull } = useWeatherPull();
  const { storedRecords } = data;
  const editor = useRecordEditor({
    schema: tripFormSchema,
    createInitialValues: (newId, now) => createTripFormValues(data, newId, now),
    saveRecord: form => saveTrip(form).unwrap(),
    onSaved: form => {
      const pullTarget = canPull && selectPullTarget(form, storedRecords);
      if (pullTarget) startPull(form.id, pullTarget);
      if (storedRecords) navigation.goBack();
      else navigation.replace('TripDetail', { tripId: form.id });
    },
  });

  return (
    <EditorLayout editor={editor} title={storedRecords ? 'Edit trip' : 'New trip'} saveLabel="Save trip">
      <TripFields data={data} opensWeather={route.params.opensWeather} />
    </EditorLayout>
  );
}

export function TripEditorScreen(props: Props): ReactElement {
  const { tripId, templateTripId, spotId } = props.route.params;
  const query = useLoadTripEditorDataQuery({ tripId, templateTripId, spotId });
  return <RecordLoader query={query}>{data => <TripForm {...props} data={data} />}</RecordLoader>;
}
