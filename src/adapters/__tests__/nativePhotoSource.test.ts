import type { ImagePickerResponse } from 'react-native-image-picker';
import type Permissions from 'react-native-permissions';
import { createNativePhotoSource } from '../nativePhotoSource';

interface FakeDevice {
  platform?: string;
  cameraStatus?: string;
  response?: ImagePickerResponse;
}

const RESIZED_IMAGE = {
  path: '/cache/a.jpg',
  uri: 'file:///cache/a.jpg',
  name: 'a.jpg',
  size: 1,
  width: 2048,
  height: 1536,
};

function createSourceFixture({
  platform = 'ios',
  cameraStatus = 'granted',
  response = { assets: [{ uri: 'file:///tmp/buck%20%231.jpg' }] },
}: FakeDevice = {}) {
  const picker = {
    launchCamera: jest.fn(async () => response),
    launchImageLibrary: jest.fn(async () => response),
  };
  const createResizedImage: jest.Mock = jest.fn(async () => RESIZED_IMAGE);
  const permissions = {
    PERMISSIONS: { IOS: { CAMERA: 'camera' } },
    request: async () => cameraStatus,
  } as unknown as typeof Permissions;

  function getResizeArguments() {
    const [uri, width, height, , , , , keepMeta, options] = createResizedImage.mock.lastCall;
    return { uri, width, height, keepMeta, ...options };
  }

  const source = createNativePhotoSource({ picker, resizer: { createResizedImage }, permissions }, platform);
  return { source, picker, getResizeArguments };
}

describe('pickPhotos', () => {
  it('converts each file URI to a decoded path', async () => {
    const { source } = createSourceFixture();

    expect(await source.pickPhotos('library', 3)).toEqual({ status: 'picked', paths: ['/tmp/buck #1.jpg'] });
  });

  it('limits the selection to maxCount photos', async () => {
    const { source, picker } = createSourceFixture();

    await source.pickPhotos('library', 3);

    expect(picker.launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });
  });

  it('rejects maxCount 0, which the picker treats as unlimited', async () => {
    const { source } = createSourceFixture();

    await expect(source.pickPhotos('library', 0)).rejects.toThrow('maxCount must be at least 1, received 0');
  });

  it.each<[ImagePickerResponse, string]>([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('reports the response %j as %s', async (response, expectedStatus) => {
    const { source } = createSourceFixture({ response });

    expect(await source.pickPhotos('camera', 1)).toEqual({ status: expectedStatus });
  });

  it.each([
    { platform: 'ios', cameraStatus: 'blocked', expectedStatus: 'denied' },
    { platform: 'ios', cameraStatus: 'unavailable', expectedStatus: 'unavailable' },
    { platform: 'android', cameraStatus: 'blocked', expectedStatus: 'picked' },
  ])(
    'reports $expectedStatus on $platform when the camera is $cameraStatus',
    async ({ expectedStatus, ...device }) => {
      const { source } = createSourceFixture(device);

      expect(await source.pickPhotos('camera', 1)).toMatchObject({ status: expectedStatus });
    },
  );

  it('keeps a camera photo out of the photo library', async () => {
    const { source, picker } = createSourceFixture();

    await source.pickPhotos('camera', 1);

    expect(picker.launchCamera).toHaveBeenCalledWith({ mediaType: 'photo', saveToPhotos: false });
  });
});

describe('resizePhoto', () => {
  it('resolves with the path and size of the resized file', async () => {
    const { source } = createSourceFixture();

    expect(await source.resizePhoto('/tmp/buck.jpg', 2048)).toEqual({
      path: '/cache/a.jpg',
      width: 2048,
      height: 1536,
    });
  });

  it('passes an encoded file URI, without which Android skips the rotation', async () => {
    const { source, getResizeArguments } = createSourceFixture();

    await source.resizePhoto('/tmp/buck #1.jpg', 2048);

    expect(getResizeArguments().uri).toBe('file:///tmp/buck%20%231.jpg');
  });

  it('fits the photo within maxSidePx without enlarging it', async () => {
    const { source, getResizeArguments } = createSourceFixture();

    await source.resizePhoto('/tmp/buck.jpg', 2048);

    expect(getResizeArguments()).toMatchObject({
      width: 2048,
      height: 2048,
      mode: 'contain',
      onlyScaleDown: true,
    });
  });

  it('drops the EXIF metadata', async () => {
    const { source, getResizeArguments } = createSourceFixture();

    await source.resizePhoto('/tmp/buck.jpg', 2048);

    expect(getResizeArguments().keepMeta).toBe(false);
  });
});
