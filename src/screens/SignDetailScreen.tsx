import type { ReactElement } from 'react';
import { RecordLoader } from '../components/common/RecordLoader';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { presentSign } from '../components/fieldRecord/recordPresentation';
import { capitalizeFirst } from '../domain/text';
import type { RootScreenProps } from '../navigation/routeParams';
import { useFindSignDetailQuery } from '../store/fieldRecordEndpoints';

export function SignDetailScreen({ navigation, route }: RootScreenProps<'SignDetail'>): ReactElement {
  const { signId } = route.params;
  return (
    <RecordLoader query={useFindSignDetailQuery(signId)}>
      {({ record: sign, trip, spot, photos }) => (
        <RecordDetailLayout
          record={presentSign(sign)}
          overline={sign.freshness ? `${capitalizeFirst(sign.freshness)} sign` : 'Sign'}
          timeZone={sign.timeZone}
          notes={sign.notes}
          photos={photos}
          trip={trip}
          spot={spot}
          onEdit={() => navigation.navigate('SignEditor', { signId })}
        />
      )}
    </RecordLoader>
  );
}
