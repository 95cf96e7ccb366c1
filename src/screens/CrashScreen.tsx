import type { ReactElement } from 'react';
import { CenteredScreenLayout } from '../components/common/CenteredScreenLayout';
import { MessageState } from '../components/common/MessageState';

interface Props {
  onRestart(): void;
  /** Offered when the session began with a restored draft, which could otherwise crash every restart. */
  onDiscardDraft?(): void;
}

export function CrashScreen({ onRestart, onDiscardDraft }: Props): ReactElement {
  return (
    <CenteredScreenLayout>
      <MessageState
        icon="compass-off-outline"
        title="Something went wrong"
        message="Everything you saved is safe. Restart to pick up where you left off."
        action={{ label: 'Restart Tinemark', onPress: onRestart }}
        secondaryAction={onDiscardDraft && { label: 'Discard my unsaved entry', onPress: onDiscardDraft }}
      />
    </CenteredScreenLayout>
  );
}
