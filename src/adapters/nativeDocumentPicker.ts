import type * as Picker from '@react-native-documents/picker';
import type { PlatformOSType } from 'react-native';
import { getFileName } from '../domain/getFileName';
import type { DocumentPicker, FileStore } from '../types/capabilities/files';

type PickerLibrary = Pick<
  typeof Picker,
  'pick' | 'keepLocalCopy' | 'saveDocuments' | 'isErrorWithCode' | 'errorCodes'
>;

const ZIP_MIME_TYPE = 'application/zip';
const IOS_ZIP_TYPES = ['public.zip-archive'];
// A document provider reports the type that the uploader declared, and Android disables files of any other type.
const ANDROID_ZIP_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
];

export function createNativeDocumentPicker(
  picker: PickerLibrary,
  fileStore: FileStore,
  platform: PlatformOSType,
): DocumentPicker {
  function handleCancellation(error: unknown): 'cancelled' {
    if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED)
      return 'cancelled';
    throw error;
  }

  async function pickArchive(targetPath: string): Promise<'picked'> {
    const [{ uri }] = await picker.pick({ type: platform === 'ios' ? IOS_ZIP_TYPES : ANDROID_ZIP_TYPES });
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: getFileName(targetPath) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    // localUri is percent-encoded, and is inside a directory that keepLocalCopy created for it.
    const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
      await fileStore.moveFile(copyPath, targetPath);
    } finally {
      await fileStore.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
    }
    return 'picked';
  }

  async function saveArchive(archivePath: string): Promise<'saved'> {
    const [{ error }] = await picker.saveDocuments({
      sourceUris: [encodeURI(`file://${archivePath}`)],
      fileName: getFileName(archivePath),
      mimeType: ZIP_MIME_TYPE,
      copy: true,
    });
    // Android can report a failed write in the result instead of rejecting.
    if (error) throw new Error(`saveDocuments failed: ${error}`);
    return 'saved';
  }

  return {
    pickArchive: targetPath => pickArchive(targetPath).catch(handleCancellation),
    saveArchive: archivePath => saveArchive(archivePath).catch(handleCancellation),
  };
}
