import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkState } from '../types/system';

// `isInternetReachable` is not used: on Android it is false on a LAN without internet access.
export const network: NetworkState = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected ?? true));
    return () => subscription.remove();
  },
};
