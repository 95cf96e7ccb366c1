import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DawnLandscape } from '../components/artwork/DawnLandscape';
import { AppText } from '../components/common/AppText';
import { HeroScrollLayout } from '../components/common/HeroScrollLayout';
import { MessageState } from '../components/common/MessageState';
import { PlanPurchasePanel } from '../components/pro/PlanPurchasePanel';
import { TierComparison } from '../components/pro/TierComparison';
import { clampToRange } from '../domain/arithmetic';
import { useAppSelector } from '../hooks/storeHooks';
import { useBillingRequest } from '../hooks/useBillingRequest';
import type { RootScreenProps } from '../navigation/routeParams';
import { GUTTER } from '../theme';

// The heights of what follows the landscape, which takes the rest of the screen.
const OFFER_HEIGHT = 624;
const CONFIRMATION_HEIGHT = 320;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const frame = useSafeAreaFrame();
  const { isPro, plan } = useAppSelector(state => state.proAccess);
  const [wasPro] = useState(isPro);
  const billingRequest = useBillingRequest();
  const landscapeHeight = clampToRange(frame.height - (isPro ? CONFIRMATION_HEIGHT : OFFER_HEIGHT), 180, 440);

  return (
    <HeroScrollLayout title="Tinemark Pro" dismissal="close" collapseOffset={landscapeHeight / 3}>
      <View style={styles.landscape}>
        <DawnLandscape height={landscapeHeight} />
      </View>
      {isPro ? (
        <MessageState
          title={wasPro ? 'You have Pro' : 'Welcome to Pro'}
          message={`Your ${plan ?? 'Pro'} plan is active: unlimited trips and photos, auto weather, solunar periods, voice notes and every pattern.`}
          action={{ label: 'Continue', onPress: navigation.goBack }}
        />
      ) : (
        <>
          <AppText role="heading" variant="display" align="center">
            Tinemark Pro
          </AppText>
          <TierComparison highlightedFeature={route.params.feature} />
          <PlanPurchasePanel billingRequest={billingRequest} />
        </>
      )}
    </HeroScrollLayout>
  );
}

const styles = StyleSheet.create({
  landscape: { marginHorizontal: -GUTTER },
});
