import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StartupState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  error: unknown;
  /** Has no effect while loading or once ready, so it also serves as Retry. */
  startApp(): Promise<void>;
}

interface StartupSteps {
  loadData(): Promise<unknown>;
  /** Runs only after `loadData` succeeded, so nothing writes before the stores have loaded. */
  startServices(): void;
}

export function createStartupStore(steps: StartupSteps): StoreApi<StartupState> {
  return createStore((set, get) => ({
    status: 'idle',
    error: null,

    async startApp() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        await steps.loadData();
      } catch (error) {
        set({ status: 'failed', error });
        return;
      }
      steps.startServices();
      set({ status: 'ready', error: null });
    },
  }));
}
