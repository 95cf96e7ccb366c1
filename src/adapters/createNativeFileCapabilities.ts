import * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileCapabilities } from '../types/capabilities/files';
import { createNativeFileSharer } from './nativeFileSharer';
import { createNativeFileStore } from './nativeFileStore';

export function createNativeFileCapabilities(): FileCapabilities {
  return { fileStore: createNativeFileStore(FileSystem), fileSharer: createNativeFileSharer(Share) };
}
