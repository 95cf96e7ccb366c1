import { createContext } from 'react';
import type { View } from 'react-native';

interface EditorActions {
  /** Scrolls to the first error of a failed submission. */
  revealError(errorView: View): void;
  /** Call before leaving the app for the camera: Android can end the process behind it. */
  flushDraft(): Promise<void>;
}

/** Null outside an editor. */
export const EditorContext = createContext<EditorActions | null>(null);
