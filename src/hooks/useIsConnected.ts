import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the network state is known. */
export function useIsConnected(): boolean {
  const { appState, network } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    void network.isConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  // Android reports no network while it restricts an app in the background, and expo-network emits
  // no event when the restriction ends.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'active') void network.isConnected().then(setIsConnected);
      }),
    [appState, network],
  );

  return isConnected;
}
