import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SignDetailScreen(): ReactElement {
  return <StackScreenLayout title="SignDetail">{null}</StackScreenLayout>;
}
