import type { ComponentType, Ref } from 'react';

export interface MapHostHandle {
  postMessage(message: string): void;
}

export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  onMessage(message: string): void;
  /** The page failed to load, or its process ended. */
  onCrash(): void;
}

/** Shows the bundled map page and carries its messages. */
export type MapHostView = ComponentType<MapHostProps>;
