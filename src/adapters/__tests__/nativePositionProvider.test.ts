import type Permissions from 'react-native-permissions';
import { createNativePositionProvider } from '../nativePositionProvider';

const REQUEST = { canPrompt: true, timeoutMs: 15_000, maximumAgeMs: 60_000 };
const NATIVE_POSITION = { coords: { latitude: 44.38, longitude: -91.75, accuracy: 8 }, timestamp: 1_000 };
const PERMISSIONS = {
  IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
  ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
};

interface FakeDevice {
  platform?: string;
  grantedNames?: string[];
  errorCode?: number;
}

function createProviderFixture({
  platform = 'android',
  grantedNames = ['whenInUse', 'fine', 'coarse'],
  errorCode,
}: FakeDevice = {}) {
  const checkMultiple = async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, grantedNames.includes(name) ? 'granted' : 'blocked']));
  const requestMultiple = jest.fn(checkMultiple);
  const permissions = { PERMISSIONS, checkMultiple, requestMultiple } as unknown as typeof Permissions;
  const getCurrentPosition: jest.Mock = jest.fn((onSuccess, onError) =>
    errorCode === undefined ? onSuccess(NATIVE_POSITION) : onError({ code: errorCode }),
  );
  return {
    provider: createNativePositionProvider({ getCurrentPosition }, permissions, platform),
    requestMultiple,
    getNativeOptions: () => getCurrentPosition.mock.lastCall[2],
  };
}

describe('createNativePositionProvider', () => {
  it('converts the native position to a fix', async () => {
    const { provider } = createProviderFixture();

    expect(await provider.getPosition(REQUEST)).toEqual({
      status: 'fixed',
      fix: { lat: 44.38, lon: -91.75, accuracyMeters: 8, timestampMs: 1_000 },
    });
  });

  it('overrides the infinite defaults of timeout and maximumAge', async () => {
    const { provider, getNativeOptions } = createProviderFixture();

    await provider.getPosition(REQUEST);

    expect(getNativeOptions()).toMatchObject({ timeout: 15_000, maximumAge: 60_000 });
  });

  it.each([
    { platform: 'ios', expectedNames: ['whenInUse'] },
    { platform: 'android', expectedNames: ['fine', 'coarse'] },
  ])('requests $expectedNames on $platform', async ({ platform, expectedNames }) => {
    const { provider, requestMultiple } = createProviderFixture({ platform });

    await provider.getPosition(REQUEST);

    expect(requestMultiple).toHaveBeenCalledWith(expectedNames);
  });

  it('shows no system prompt when canPrompt is false', async () => {
    const { provider, requestMultiple, getNativeOptions } = createProviderFixture();

    await provider.getPosition({ ...REQUEST, canPrompt: false });

    expect(requestMultiple).not.toHaveBeenCalled();
    expect(getNativeOptions()).toMatchObject({ showLocationDialog: false });
  });

  it('accepts a grant of coarse location alone', async () => {
    const { provider } = createProviderFixture({ grantedNames: ['coarse'] });

    expect(await provider.getPosition(REQUEST)).toMatchObject({ status: 'fixed' });
  });

  it('reports denied when no permission is granted', async () => {
    const { provider } = createProviderFixture({ grantedNames: [] });

    expect(await provider.getPosition(REQUEST)).toEqual({ status: 'denied' });
  });

  it.each([
    { platform: 'android', errorCode: 1, expectedStatus: 'denied' },
    { platform: 'android', errorCode: 2, expectedStatus: 'disabled' },
    { platform: 'android', errorCode: 3, expectedStatus: 'unavailable' },
    { platform: 'android', errorCode: 4, expectedStatus: 'unavailable' },
    { platform: 'android', errorCode: 5, expectedStatus: 'disabled' },
    { platform: 'ios', errorCode: 2, expectedStatus: 'unavailable' },
  ])('reports $expectedStatus for code $errorCode on $platform', async ({ expectedStatus, ...device }) => {
    const { provider } = createProviderFixture(device);

    expect(await provider.getPosition(REQUEST)).toEqual({ status: expectedStatus });
  });
});
