import type { ReactElement } from 'react';
import { TabScreenLayout } from '../components/common/TabScreenLayout';

export function SpotsScreen(): ReactElement {
  return <TabScreenLayout title="Spots">{null}</TabScreenLayout>;
}
