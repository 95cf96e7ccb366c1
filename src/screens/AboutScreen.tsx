import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function AboutScreen(): ReactElement {
  return <StackScreenLayout title="About">{null}</StackScreenLayout>;
}
