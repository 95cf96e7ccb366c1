import type { ReactElement } from 'react';
import { StackScreenLayout } from '../components/common/StackScreenLayout';

export function PhotoViewerScreen(): ReactElement {
  return <StackScreenLayout title="PhotoViewer">{null}</StackScreenLayout>;
}
