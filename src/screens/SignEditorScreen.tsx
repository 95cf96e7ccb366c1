import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function SignEditorScreen(): ReactElement {
  return <StackScreenLayout title="SignEditor">{null}</StackScreenLayout>;
}
