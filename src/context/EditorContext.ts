import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { PendingInput } from '../hooks/usePendingInput';

interface EditorControls {
  trackTask: PendingInput['trackTask'];
  scrollToView(view: View): void;
  /** Scrolls to the first error of a failed submission. */
  revealError(errorView: View): void;
  /** Call before leaving the app for the camera: Android can end the process behind it. */
  flushDraft(): Promise<void>;
}

/** Null outside an editor. */
export const EditorContext = createContext<EditorControls | null>(null);

export function useEditorControls(): EditorControls {
  const controls = use(EditorContext);
  if (!controls) throw new Error('useEditorControls requires an EditorLayout ancestor');
  return controls;
}
