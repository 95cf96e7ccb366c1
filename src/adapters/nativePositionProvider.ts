import type Geolocation from 'react-native-geolocation-service';
import type Permissions from 'react-native-permissions';
import type { PositionFailure, PositionProvider } from '../types/capabilities/device';

type PermissionLibrary = Pick<typeof Permissions, 'PERMISSIONS' | 'checkMultiple' | 'requestMultiple'>;

const ERROR_CODES = { permissionDenied: 1, positionUnavailable: 2, settingsNotSatisfied: 5 };

function toPositionFailure(errorCode: number, platform: string): PositionFailure {
  if (errorCode === ERROR_CODES.permissionDenied) return 'denied';
  if (errorCode === ERROR_CODES.settingsNotSatisfied) return 'disabled';
  // Android reports positionUnavailable when location is switched off; iOS reports it when there is no signal.
  if (errorCode === ERROR_CODES.positionUnavailable && platform === 'android') return 'disabled';
  return 'unavailable';
}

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
          error => resolve({ status: toPositionFailure(error.code, platform) }),
          {
            // iOS withholds a single fix while it tries to reach the accuracy, which takes seconds for 'best'.
            accuracy: { android: 'high', ios: 'nearestTenMeters' },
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
