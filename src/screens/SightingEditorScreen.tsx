import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SightingEditorScreen(): ReactElement {
  return <StackScreenLayout title="SightingEditor">{null}</StackScreenLayout>;
}
