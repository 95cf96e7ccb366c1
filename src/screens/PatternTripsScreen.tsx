import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function PatternTripsScreen(): ReactElement {
  return <StackScreenLayout title="PatternTrips">{null}</StackScreenLayout>;
}
