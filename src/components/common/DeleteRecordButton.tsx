import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { ConfirmationSheet } from './ConfirmationSheet';
import { IconAction } from './IconAction';

interface Props {
  noun: string;
  /** States which dependent records are deleted and which are kept. */
  message: string;
  isIconOnly?: boolean;
  deleteRecord(): Promise<unknown>;
}

/** Confirms, deletes, and leaves the record's screen. */
export function DeleteRecordButton({ noun, message, isIconOnly, deleteRecord }: Props): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting' | 'failed'>('idle');

  function confirmDeletion(): void {
    setStatus('deleting');
    deleteRecord().then(
      () => navigation.goBack(),
      () => setStatus('failed'),
    );
  }

  const action = {
    label: `Delete ${noun}`,
    icon: 'trash-can-outline',
    onPress: (): void => setStatus('confirming'),
  } as const;
  return (
    <>
      {isIconOnly ? <IconAction {...action} /> : <ActionButton variant="destructive" {...action} />}
      {status !== 'idle' && (
        <ConfirmationSheet
          title={`Delete this ${noun}?`}
          message={`${message} This can't be undone.`.trim()}
          confirmLabel="Delete"
          isBusy={status === 'deleting'}
          errorMessage={status === 'failed' ? `The ${noun} wasn't deleted. Try again.` : null}
          onConfirm={confirmDeletion}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
