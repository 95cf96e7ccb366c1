import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function TripEditorScreen(): ReactElement {
  return <StackScreenLayout title="TripEditor">{null}</StackScreenLayout>;
}
