import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { capitalizeFirst } from '../../domain/text';
import { describeRemainingTrips } from '../../domain/tierLimits';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBillingRequest } from '../../hooks/useBillingRequest';
import { useRemainingTripCount } from '../../hooks/useStartTrip';
import { palette } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/RowGroup';
import { VerticalStack } from '../common/Stacks';
import { TintedBadge } from '../common/TintedBadge';
import { describeBillingOutcome } from './billingNotices';

export function ProStatusCard(): ReactElement {
  const navigation = useNavigation();
  const { isPro, plan } = useAppSelector(state => state.proAccess);
  const remainingCount = useRemainingTripCount();
  const { pendingRequest, outcome, sendRequest } = useBillingRequest();
  const freeTexts = plan
    ? { title: 'Pro has ended', subtitle: 'Everything you logged is still here' }
    : { title: 'Free journal', subtitle: describeRemainingTrips(remainingCount) };
  return (
    <VerticalStack gap={8}>
      <RowGroup>
        <ListRow
          {...(isPro
            ? { title: 'Tinemark Pro', subtitle: plan && `${capitalizeFirst(plan)} plan` }
            : freeTexts)}
          leading={<IconDisc icon={{ game: 'deer-head' }} isSolid={isPro} />}
          trailing={
            isPro ? (
              <TintedBadge icon="check" label="Active" color="secondary" />
            ) : (
              <TintedBadge label="See Pro" color="primary" />
            )
          }
          onPress={() => navigation.navigate('Paywall', {})}
        />
        <ListRow
          title="Restore purchases"
          leading={<IconDisc icon="restore" color="sign" />}
          trailing={pendingRequest ? <ActivityIndicator aria-hidden color={palette.primary} /> : undefined}
          onPress={() => sendRequest('restore')}
        />
      </RowGroup>
      {outcome && <NoticeBanner {...describeBillingOutcome(outcome)} />}
    </VerticalStack>
  );
}
