import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../domain/emitter';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export interface OverlayState {
  /** The number of open dialogs and sheets. */
  overlayCount: number;
  confirmation: PendingConfirmation | null;
  /** Counts an overlay until the returned function is called. */
  registerOverlay(onClose: () => void): () => void;
  /** Closes every open dialog and sheet, as its own Close button would. */
  closeOverlays(): void;
  /** Shows a dialog and resolves to whether the user confirmed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  const closeRequests = createEmitter();

  return createStore((set, get) => ({
    overlayCount: 0,
    confirmation: null,

    closeOverlays: closeRequests.emit,

    registerOverlay(onClose) {
      const unsubscribe = closeRequests.subscribe(onClose);
      set({ overlayCount: get().overlayCount + 1 });
      return () => {
        unsubscribe();
        set({ overlayCount: get().overlayCount - 1 });
      };
    },

    requestConfirmation(request) {
      get().confirmation?.resolve(false);
      return new Promise((resolvePromise) => {
        function resolve(isConfirmed: boolean): void {
          set({ confirmation: null });
          resolvePromise(isConfirmed);
        }
        set({ confirmation: { ...request, resolve } });
      });
    },
  }));
}
