import type { NetInfoConfiguration, NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from '../nativeNetworkMonitor';

/** Like the library on iOS, it sends a reachability request on each refresh unless configured not to. */
function createFakeNetInfo(isConnected: boolean | null) {
  const configuration = { reachabilityShouldRun: () => true };
  const sendReachabilityRequest = jest.fn();
  return {
    sendReachabilityRequest,
    configure(overrides: Partial<NetInfoConfiguration>) {
      Object.assign(configuration, overrides);
    },
    async refresh() {
      if (configuration.reachabilityShouldRun()) sendReachabilityRequest();
      return { isConnected, isInternetReachable: false } as NetInfoState;
    },
  };
}

describe('createNativeNetworkMonitor', () => {
  it.each([
    { isConnected: true, expectedOnline: true },
    { isConnected: null, expectedOnline: true },
    { isConnected: false, expectedOnline: false },
  ])('resolves $expectedOnline when isConnected is $isConnected', async ({ isConnected, expectedOnline }) => {
    const monitor = createNativeNetworkMonitor(createFakeNetInfo(isConnected));

    expect(await monitor.checkOnline()).toBe(expectedOnline);
  });

  it('sends no reachability request', async () => {
    const netInfo = createFakeNetInfo(true);

    await createNativeNetworkMonitor(netInfo).checkOnline();

    expect(netInfo.sendReachabilityRequest).not.toHaveBeenCalled();
  });
});
