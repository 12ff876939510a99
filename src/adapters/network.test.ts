import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('a LAN without internet access counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isConnected()).toBe(true);
});

test('a lost connection is emitted', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [nativeListener] = addNetworkStateListener.mock.lastCall;

  nativeListener({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
