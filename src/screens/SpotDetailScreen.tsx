import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SpotDetailScreen(): ReactElement {
  return <StackScreenLayout title="SpotDetail">{null}</StackScreenLayout>;
}
