import type { ReactNode } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { FREE_PHOTO_LIMIT } from '../../domain/tierLimits';
import type { PhotoImportState } from '../../hooks/usePhotoImport';
import type { ButtonAction } from '../common/ActionButton';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { MessageSheet } from '../common/MessageSheet';
import { ModalSheet } from '../common/ModalSheet';

const FAILURE_TEXTS = {
  denied: {
    title: 'Photo access is off',
    message: 'Allow the camera and photos for Tinemark to add pictures to your journal.',
  },
  unavailable: {
    title: "That didn't open",
    message: "The camera or photo library isn't available right now. Try the other one.",
  },
  photoLimit: {
    title: 'Some photos were left out',
    message: `The free journal holds ${FREE_PHOTO_LIMIT} photos per record.`,
  },
  unreadable: {
    title: "A photo couldn't be read",
    message: 'It was skipped. Any others you picked were added.',
  },
  storageFull: {
    title: 'This phone is out of storage',
    message: 'Photos that fit were added. Free up some space to add the rest.',
  },
  notSaved: {
    title: "The photos weren't added",
    message: 'Check that this phone has free storage, then try again.',
  },
};

export function PhotoImportSheet({ photoImport }: { photoImport: PhotoImportState }): ReactNode {
  const { systemSettings } = useServiceContext();
  const { status, importFromOrigin, resetStatus } = photoImport;
  if (status === 'idle' || status === 'importing') return null;
  if (status === 'choosingOrigin') {
    return (
      <ModalSheet title="Add photos" isFlush onDismiss={resetStatus}>
        <ListRow
          title="Take a photo"
          leading={<IconDisc icon="camera-outline" />}
          onPress={() => importFromOrigin('camera')}
        />
        <ListRow
          title="Choose from library"
          leading={<IconDisc icon="image-multiple-outline" />}
          onPress={() => importFromOrigin('library')}
        />
      </ModalSheet>
    );
  }

  const actions: Partial<Record<typeof status, ButtonAction>> = {
    denied: { label: 'Open settings', onPress: systemSettings.openAppSettings },
    photoLimit: { label: 'See Pro', onPress: photoImport.startImport },
  };
  return (
    <MessageSheet
      {...FAILURE_TEXTS[status]}
      action={actions[status]}
      dismissLabel={actions[status] ? 'Not now' : 'OK'}
      onDismiss={resetStatus}
    />
  );
}
