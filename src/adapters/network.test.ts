import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('a LAN without internet access counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({
    type: 'WIFI',
    isConnected: true,
    isInternetReachable: false,
  });

  expect(await network.isConnected()).toBe(true);
});

test('a network of an unknown type counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ type: 'UNKNOWN', isConnected: false });

  expect(await network.isConnected()).toBe(true);
});

test('an unreadable network state counts as connected', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

  expect(await network.isConnected()).toBe(true);
});

test('a lost connection is emitted', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [nativeListener] = addNetworkStateListener.mock.lastCall;

  nativeListener({ type: 'NONE', isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
