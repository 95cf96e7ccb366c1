import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SettingsScreen(): ReactElement {
  return <StackScreenLayout title="Settings">{null}</StackScreenLayout>;
}
