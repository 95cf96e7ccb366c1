import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function TripDetailScreen(): ReactElement {
  return <StackScreenLayout title="TripDetail">{null}</StackScreenLayout>;
}
