import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function PaywallScreen(): ReactElement {
  return <StackScreenLayout title="Paywall">{null}</StackScreenLayout>;
}
