import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function HarvestDetailScreen(): ReactElement {
  return <StackScreenLayout title="HarvestDetail">{null}</StackScreenLayout>;
}
