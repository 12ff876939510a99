import type { OverlayState } from '../stores/overlayStore';
import { useAppStore } from './useAppStore';

export function useConfirmation(): OverlayState['requestConfirmation'] {
  return useAppStore('overlay', (state) => state.requestConfirmation);
}
