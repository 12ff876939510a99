import type { BackButton } from '../../src/types/system';

export interface FakeBackButton extends BackButton {
  pressBack(): void;
}

/** `onUnhandledPress` stands in for the navigator, whose own listener is the oldest one. */
export function createFakeBackButton(onUnhandledPress: () => void): FakeBackButton {
  const listeners = new Set<() => boolean>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressBack() {
      const isConsumed = [...listeners].reverse().some((listener) => listener());
      if (!isConsumed) onUnhandledPress();
    },
  };
}
