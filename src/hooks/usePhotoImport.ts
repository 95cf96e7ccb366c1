import { use, useState } from 'react';
import { EditorContext } from '../context/EditorContext';
import { useServiceContext } from '../context/ServicesContext';
import { FREE_PHOTO_LIMIT, getRemainingCount } from '../domain/tierLimits';
import { importPhotos, type PhotoImportFailure } from '../services/photoImportService';
import type { PhotoOrigin } from '../types/capabilities/media';
import type { PhotoFile } from '../types/entities';
import { useIsPro } from './storeHooks';
import { useUpgradePrompt } from './useUpgradePrompt';

export interface PhotoImportState {
  status: 'idle' | 'choosingOrigin' | 'importing' | 'notSaved' | PhotoImportFailure;
  /** Asks for the camera or the library; at the free limit it opens the paywall first. */
  startImport(): void;
  importFromOrigin(origin: PhotoOrigin): void;
  resetStatus(): void;
}

export function usePhotoImport(
  existingCount: number,
  onImported: (photos: PhotoFile[]) => unknown,
): PhotoImportState {
  const context = useServiceContext();
  const editor = use(EditorContext);
  const promptUpgrade = useUpgradePrompt();
  const remainingCount = getRemainingCount(existingCount, FREE_PHOTO_LIMIT, useIsPro());
  const [status, setStatus] = useState<PhotoImportState['status']>('idle');

  async function runImport(origin: PhotoOrigin): Promise<boolean> {
    setStatus('importing');
    try {
      await editor?.flushDraft();
      const { photos, failure } = await importPhotos(context, origin, existingCount);
      if (photos.length > 0) await onImported(photos);
      setStatus(failure ?? 'idle');
      return failure === null;
    } catch {
      setStatus('notSaved');
      return false;
    }
  }

  function importFromOrigin(origin: PhotoOrigin): void {
    const task = runImport(origin);
    editor?.trackTask(task);
  }

  function startImport(): void {
    if (status === 'importing') return;
    const chooseOrigin = (): void => setStatus('choosingOrigin');
    if (remainingCount > 0) return chooseOrigin();
    setStatus('idle');
    promptUpgrade('photos', chooseOrigin);
  }

  return { status, startImport, importFromOrigin, resetStatus: () => setStatus('idle') };
}
