import type { ReactElement } from 'react';
import { TabScreenLayout } from '../components/common/TabScreenLayout';

export function TodayScreen(): ReactElement {
  return <TabScreenLayout title="Today">{null}</TabScreenLayout>;
}
