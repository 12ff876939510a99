import { createStore } from 'zustand/vanilla';

/** What the phone's own interface would show in place of the app. */
export const systemMessageStore = createStore<{ message: string | null }>(() => ({
  message: null,
}));

export function showSystemMessage(message: string | null): void {
  systemMessageStore.setState({ message });
}
