import { useEffect, useEffectEvent } from 'react';

import { useIsBeneathLock } from './useIsBeneathLock';
import { useServices } from './useServices';

/** Consumes Android's back button while the component is mounted. The newest component wins. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const isBeneathLock = useIsBeneathLock();
  const handlePress = useEffectEvent(() => {
    if (!isBeneathLock) onPress();
  });

  useEffect(
    () =>
      backButton.subscribe(() => {
        handlePress();
        return true;
      }),
    [backButton],
  );
}
