import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SightingDetailScreen(): ReactElement {
  return <StackScreenLayout title="SightingDetail">{null}</StackScreenLayout>;
}
