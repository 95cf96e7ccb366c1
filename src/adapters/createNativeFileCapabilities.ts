import * as FileSystem from '@dr.pogodin/react-native-fs';
import * as Picker from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import * as ZipArchive from 'react-native-zip-archive';
import type { FileCapabilities } from '../types/capabilities/files';
import { createNativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFileSharer } from './nativeFileSharer';
import { createNativeFileStore } from './nativeFileStore';
import { createNativeZipArchiver } from './nativeZipArchiver';

export function createNativeFileCapabilities(): FileCapabilities {
  const fileStore = createNativeFileStore(FileSystem);
  return {
    fileStore,
    fileSharer: createNativeFileSharer(Share),
    zipArchiver: createNativeZipArchiver(ZipArchive),
    documentPicker: createNativeDocumentPicker(Picker, fileStore, Platform.OS),
  };
}
