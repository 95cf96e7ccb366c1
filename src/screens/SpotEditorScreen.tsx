import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SpotEditorScreen(): ReactElement {
  return <StackScreenLayout title="SpotEditor">{null}</StackScreenLayout>;
}
