import * as Network from 'expo-network';

import type { NetworkState } from '../types/system';

// `isInternetReachable` is not used: on Android it is false on a LAN without internet access.
function hasConnection({ type }: Network.NetworkState): boolean {
  // Android reports `isConnected: false` with the UNKNOWN type, for example on a USB network.
  return type !== Network.NetworkStateType.NONE;
}

export const network: NetworkState = {
  isConnected: () => Network.getNetworkStateAsync().then(hasConnection, () => true),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
