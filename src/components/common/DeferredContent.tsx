import { useDeferredValue, type ReactNode } from 'react';

/** Renders content below the fold in a background pass, so that it does not delay the screen's first frame. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
