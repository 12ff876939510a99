import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// Wide enough that the thumb's own width does not affect which step a position selects.
const SLIDER_WIDTH = 100_000;

export function getSlider(label: string) {
  return screen.getByRole('adjustable', { name: label });
}

/** `GestureDetector` adopts the callbacks of a new render in a `setImmediate` callback. */
async function actAndUpdateGestures(action: () => void) {
  await act(async () => action());
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

async function measureSlider(label: string) {
  const layout = { width: SLIDER_WIDTH };
  await actAndUpdateGestures(() =>
    fireEvent(getSlider(label), 'layout', { nativeEvent: { layout } }),
  );
}

export async function adjustSlider(label: string, actionName: 'increment' | 'decrement') {
  const event = { nativeEvent: { actionName } };
  await act(async () => fireEvent(getSlider(label), 'accessibilityAction', event));
}

/** `fraction` is a position along the track, from 0 to 1. */
export async function tapSlider(label: string, fraction: number) {
  await measureSlider(label);
  const gesture = getByGestureTestId(`${label} tap`);
  const event = { state: State.ACTIVE, x: fraction * SLIDER_WIDTH };
  await act(async () => fireGestureHandler(gesture, [event]));
}

/**
 * Drags to `fraction` and keeps the finger down. It emits the native module's events, because
 * `fireGestureHandler` always ends the gesture.
 */
export async function startSliderDrag(label: string, fraction: number) {
  await measureSlider(label);
  const { handlerTag } = getByGestureTestId(`${label} drag`);

  async function emitEvent(eventName: string, fields: object) {
    const event = { handlerTag, x: fraction * SLIDER_WIDTH, ...fields };
    await actAndUpdateGestures(() => DeviceEventEmitter.emit(eventName, event));
  }

  function emitStateChange(fields: object) {
    return emitEvent('onGestureHandlerStateChange', fields);
  }

  await emitStateChange({ oldState: State.BEGAN, state: State.ACTIVE });
  await emitEvent('onGestureHandlerEvent', { state: State.ACTIVE });
  return {
    release: () => emitStateChange({ oldState: State.ACTIVE, state: State.END }),
    cancel: () => emitStateChange({ oldState: State.ACTIVE, state: State.CANCELLED, x: 0 }),
  };
}
