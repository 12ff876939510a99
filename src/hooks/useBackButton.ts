import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Consumes Android's back button while the component is mounted. The newest component wins. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      backButton.subscribe(() => {
        handlePress();
        return true;
      }),
    [backButton],
  );
}
