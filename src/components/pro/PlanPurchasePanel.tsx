import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { capitalizeFirst } from '../../domain/text';
import type { BillingRequestState } from '../../hooks/useBillingRequest';
import { usePlanOffers } from '../../hooks/usePlanOffers';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import type { PlanOffer } from '../../types/capabilities/billing';
import type { ProPlan } from '../../types/enums';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { SELECTED_STYLE } from '../common/ChoiceChip';
import { LoadingState } from '../common/LoadingState';
import { NoticeBanner } from '../common/NoticeBanner';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';
import { BILLING_FAILURE_NOTICES, describeBillingOutcome } from './billingNotices';

const PLAN_TERMS: Record<ProPlan, { period: string; renewal: string }> = {
  monthly: { period: 'a month', renewal: 'Renews monthly until you cancel in your store account.' },
  annual: { period: 'a year', renewal: 'Renews yearly until you cancel in your store account.' },
  lifetime: { period: 'once', renewal: 'One payment, with nothing to renew.' },
};

function PlanTile({
  offer: { plan, price },
  isSelected,
  onPress,
}: {
  offer: PlanOffer;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const { period } = PLAN_TERMS[plan];
  const captionProps = {
    variant: 'captionStrong',
    color: isSelected ? 'onSurface' : 'onSurfaceVariant',
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  } as const;
  return (
    <PressTarget
      role="radio"
      aria-label={`${capitalizeFirst(plan)}, ${price} ${period}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && SELECTED_STYLE]}
    >
      <AppText {...captionProps}>{capitalizeFirst(plan)}</AppText>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
      <AppText {...captionProps}>{period}</AppText>
    </PressTarget>
  );
}

export function PlanPurchasePanel({ billingRequest }: { billingRequest: BillingRequestState }): ReactElement {
  const { result, loadOffers } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<ProPlan>('annual');
  const { pendingRequest, outcome, sendRequest } = billingRequest;
  if (!result) return <LoadingState />;
  if (result.status !== 'ok') {
    return (
      <>
        <NoticeBanner {...BILLING_FAILURE_NOTICES[result.status]} />
        {result.status !== 'notConfigured' && (
          <ActionButton label="Retry" icon="refresh" onPress={loadOffers} />
        )}
      </>
    );
  }

  const selectedOffer = result.value.find(({ plan }) => plan === selectedPlan);
  const { period, renewal } = PLAN_TERMS[selectedPlan];
  const isPurchasing = pendingRequest !== null && pendingRequest !== 'restore';
  return (
    <>
      <HorizontalStack role="radiogroup" aria-label="Plan">
        {result.value.map(offer => (
          <PlanTile
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </HorizontalStack>
      {outcome && <NoticeBanner {...describeBillingOutcome(outcome)} />}
      <VerticalStack>
        {selectedOffer && (
          <ActionButton
            label={isPurchasing ? 'Waiting for the store…' : `Get Pro for ${selectedOffer.price} ${period}`}
            isBusy={isPurchasing}
            onPress={() => sendRequest(selectedPlan)}
          />
        )}
        <ActionButton
          variant="text"
          label="Restore purchases"
          isBusy={pendingRequest === 'restore'}
          onPress={() => sendRequest('restore')}
        />
        <AppText variant="caption" color="caption" align="center">
          {`${renewal} Your journal stays yours either way.`}
        </AppText>
      </VerticalStack>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { ...CARD_STYLE, flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 16 },
});
