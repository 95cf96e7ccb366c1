import type { ReactElement } from 'react';
import { TabScreenLayout } from '../components/common/TabScreenLayout';

export function JournalMapScreen(): ReactElement {
  return <TabScreenLayout title="JournalMap">{null}</TabScreenLayout>;
}
