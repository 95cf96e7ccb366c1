import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatLocationName } from '../../domain/geography';
import { joinDetails } from '../../domain/text';
import { formatCalendarDate } from '../../domain/time/timeLabels';
import { toZonedDate } from '../../domain/time/zonedTime';
import type { LocalDate } from '../../types/entities';
import type { SignListItem } from '../../types/readModels';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { PagedList, type PagedListSource } from '../common/PagedList';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';
import { presentSign } from './recordPresentation';

function getFoundDate({ sign }: SignListItem): LocalDate {
  return toZonedDate(sign.foundAt, sign.timeZone);
}

function SignListCard({ item }: { item: SignListItem }): ReactElement {
  const navigation = useNavigation();
  const { sign, locationName } = item;
  const { title, icon, details } = presentSign(sign);
  return (
    <SurfaceCard isFlush>
      <ListRow
        title={title}
        subtitle={joinDetails([
          formatCalendarDate(getFoundDate(item), 'EEE, MMM d'),
          formatLocationName({ ...sign, locationName }),
        ])}
        leading={<IconDisc icon={icon} color="sign" size={48} />}
        trailing={
          sign.freshness ? (
            <TintedBadge label={details} color={sign.freshness === 'fresh' ? 'secondary' : 'sign'} />
          ) : undefined
        }
        onPress={() => navigation.navigate('SignDetail', { signId: sign.id })}
      />
    </SurfaceCard>
  );
}

export function PagedSignList(props: PagedListSource<SignListItem>): ReactElement {
  return (
    <PagedList
      {...props}
      getKey={item => item.sign.id}
      getDate={getFoundDate}
      renderItem={item => <SignListCard item={item} />}
    />
  );
}
