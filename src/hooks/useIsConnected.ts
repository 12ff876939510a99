import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the network state is known. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    void network.isConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
}
