import { useState, type ReactElement } from 'react';
import { CenteredScreenLayout } from '../components/common/CenteredScreenLayout';
import { MessageState } from '../components/common/MessageState';
import { NoticeBanner } from '../components/common/NoticeBanner';

interface Props {
  onRetry(): void;
  onShareFile(): Promise<void>;
}

export function RecoveryScreen({ onRetry, onShareFile }: Props): ReactElement {
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareFile(): void {
    setHasShareFailed(false);
    onShareFile().catch(() => setHasShareFailed(true));
  }

  return (
    <CenteredScreenLayout>
      <MessageState
        icon="book-alert-outline"
        title="Your journal didn't open"
        message="Nothing has been erased. Check that this phone has free storage and that Tinemark is up to date, then try again. You can also keep a copy of the journal file."
        action={{ label: 'Try again', onPress: onRetry }}
        secondaryAction={{ label: 'Share the journal file', icon: 'export-variant', onPress: shareFile }}
      >
        {hasShareFailed && (
          <NoticeBanner
            tone="error"
            message="The journal file couldn't be shared. Free up some storage and try again."
          />
        )}
      </MessageState>
    </CenteredScreenLayout>
  );
}
