import type { ReactElement } from 'react';
import { TabScreenLayout } from '../components/common/TabScreenLayout';

export function PatternsScreen(): ReactElement {
  return <TabScreenLayout title="Patterns">{null}</TabScreenLayout>;
}
