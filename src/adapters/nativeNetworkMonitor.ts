import type NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types/capabilities/device';

export function createNativeNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'refresh'>,
): NetworkMonitor {
  // By default the library polls a third-party address to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while unknown; a request is then worth attempting.
  return { checkOnline: async () => (await netInfo.refresh()).isConnected !== false };
}
