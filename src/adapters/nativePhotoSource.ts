import type ImageResizer from '@bam.tech/react-native-image-resizer';
import type * as ImagePicker from 'react-native-image-picker';
import type Permissions from 'react-native-permissions';
import type { PhotoPickResult, PhotoSource } from '../types/capabilities/media';

interface PhotoLibraries {
  picker: Pick<typeof ImagePicker, 'launchCamera' | 'launchImageLibrary'>;
  resizer: typeof ImageResizer;
  permissions: Pick<typeof Permissions, 'PERMISSIONS' | 'request'>;
}

const JPEG_QUALITY = 85;

function toPickResult({
  didCancel,
  errorCode,
  assets = [],
}: ImagePicker.ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  return {
    status: 'picked',
    paths: assets.flatMap(({ uri }) => (uri ? [decodeURIComponent(uri.replace('file://', ''))] : [])),
  };
}

export function createNativePhotoSource(
  { picker, resizer, permissions }: PhotoLibraries,
  platform: string,
): PhotoSource {
  return {
    async pickPhotos(origin, maxCount) {
      // selectionLimit 0 means unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      if (origin === 'library')
        return toPickResult(
          await picker.launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }),
        );
      // On iOS the picker never reports a camera denial. On Android the system camera needs no permission.
      const cameraStatus =
        platform === 'ios' ? await permissions.request(permissions.PERMISSIONS.IOS.CAMERA) : 'granted';
      if (cameraStatus !== 'granted')
        return { status: cameraStatus === 'unavailable' ? 'unavailable' : 'denied' };
      return toPickResult(await picker.launchCamera({ mediaType: 'photo', saveToPhotos: false }));
    },
    async resizePhoto(sourcePath, maxSidePx) {
      const [rotationDeg, outputPath, keepsMetadata] = [0, null, false];
      // Without the file:// scheme, Android skips the EXIF rotation.
      const { path, width, height } = await resizer.createResizedImage(
        `file://${sourcePath.split('/').map(encodeURIComponent).join('/')}`,
        maxSidePx,
        maxSidePx,
        'JPEG',
        JPEG_QUALITY,
        rotationDeg,
        outputPath,
        keepsMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
      return { path, width: Math.round(width), height: Math.round(height) };
    },
  };
}
