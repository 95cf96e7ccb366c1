import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function HarvestEditorScreen(): ReactElement {
  return <StackScreenLayout title="HarvestEditor">{null}</StackScreenLayout>;
}
