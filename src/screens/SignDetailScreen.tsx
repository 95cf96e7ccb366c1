import type { ReactElement } from 'react';
import { NotesCard } from '../components/common/NotesCard';
import { RecordLoader } from '../components/common/RecordLoader';
import { RecordDetailLayout } from '../components/fieldRecord/RecordDetailLayout';
import { RecordLinksCard } from '../components/fieldRecord/RecordLinksCard';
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
          photos={photos}
          onEdit={() => navigation.navigate('SignEditor', { signId })}
        >
          <NotesCard notes={sign.notes} />
          <RecordLinksCard point={sign} trip={trip} spot={spot} />
        </RecordDetailLayout>
      )}
    </RecordLoader>
  );
}
