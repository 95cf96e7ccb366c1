import type Geolocation from 'react-native-geolocation-service';
import type Permissions from 'react-native-permissions';
import type { PositionFailure, PositionProvider } from '../types/capabilities/device';

type PermissionLibrary = Pick<typeof Permissions, 'PERMISSIONS' | 'checkMultiple' | 'requestMultiple'>;

// The other codes are 2 (no position), 3 (timeout) and 4 (no Play services).
const FAILURE_BY_ERROR_CODE: Record<number, PositionFailure> = { 1: 'denied', 5: 'disabled' };

export function createNativePositionProvider(
  geolocation: Pick<typeof Geolocation, 'getCurrentPosition'>,
  permissions: PermissionLibrary,
  platform: string,
): PositionProvider {
  async function checkPermission(canPrompt: boolean): Promise<boolean> {
    const { IOS, ANDROID } = permissions.PERMISSIONS;
    // Android ignores a request for FINE without COARSE.
    const names =
      platform === 'ios'
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
    const statuses = await (canPrompt
      ? permissions.requestMultiple(names)
      : permissions.checkMultiple(names));
    return Object.values(statuses).includes('granted');
  }

  return {
    async getPosition({ canPrompt, timeoutMs, maximumAgeMs }) {
      if (!(await checkPermission(canPrompt))) return { status: 'denied' };
      return new Promise(resolve =>
        geolocation.getCurrentPosition(
          ({ coords, timestamp }) =>
            resolve({
              status: 'fixed',
              fix: {
                lat: coords.latitude,
                lon: coords.longitude,
                accuracyMeters: coords.accuracy,
                timestampMs: timestamp,
              },
            }),
          error => resolve({ status: FAILURE_BY_ERROR_CODE[error.code] ?? 'unavailable' }),
          {
            accuracy: { android: 'high', ios: 'best' },
            timeout: timeoutMs,
            maximumAge: maximumAgeMs,
            showLocationDialog: canPrompt,
            // Use GPS even when the hunter declines Google's network location.
            forceRequestLocation: true,
          },
        ),
      );
    },
  };
}
