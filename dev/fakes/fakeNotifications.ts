import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../src/domain/emitter';
import type { LocalNotification, Notifications } from '../../src/types/reminders';
import { answerPrompt, INITIAL_PERMISSION_STATE, type FakePermissionState } from './fakePermission';

interface FakeNotificationsState extends FakePermissionState {
  /** Every notification that was shown, oldest first. */
  history: LocalNotification[];
  /** The notifications that are in the notification centre. */
  presented: LocalNotification[];
  tappedId: string | null;
}

export interface FakeNotifications extends Notifications {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakeNotificationsState>;
  /** Call it before the app mounts to simulate a cold-start tap, which no listener receives. */
  tapNotification(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createEmitter();
  const state = createStore<FakeNotificationsState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    history: [],
    presented: [],
    tappedId: null,
  }));

  function removeNotification(id: string): void {
    state.setState(({ presented }) => ({
      presented: presented.filter((notification) => notification.id !== id),
    }));
  }

  return {
    state,
    subscribeToTaps: taps.subscribe,
    hasPermission: async () => state.getState().permission === 'granted',
    requestPermission: async () => state.setState(answerPrompt),
    getPresentedIds: async () => state.getState().presented.map(({ id }) => id),
    dismissNotification: async (id) => removeNotification(id),

    async postNotification(notification) {
      if (state.getState().permission !== 'granted') return;
      removeNotification(notification.id);
      state.setState(({ history, presented }) => ({
        history: [...history, notification],
        presented: [...presented, notification],
      }));
    },

    consumeTappedId() {
      const { tappedId } = state.getState();
      state.setState({ tappedId: null });
      return tappedId;
    },

    tapNotification(id) {
      removeNotification(id);
      state.setState({ tappedId: id });
      taps.emit();
    },
  };
}
