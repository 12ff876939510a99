import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, renderApp } from './renderApp';
import { flushPromises, pressButton, selectTab } from './userActions';

export async function openMap(places, device = createTestDevice()) {
  const app = await renderApp({ places, device });
  await selectTab('Map');
  return app;
}

export function pressPin({ name }) {
  return pressButton(new RegExp(`^Pin: ${name}`));
}

/** Returns the fake map of the Map tab or the pin picker. Its props are `MapViewProps`. */
export function getMap() {
  return screen.getByLabelText(/^Map (with|for)/);
}

/** Returns "<name> (<image>)" for each pin outside a cluster. */
export function getPinLabels() {
  return screen
    .queryAllByRole('button', { name: /^Pin: / })
    .map((pin) => pin.props.accessibilityLabel.replace('Pin: ', ''));
}

export function getMapCamera() {
  const { cameraTarget, initialCamera } = getMap().props;
  return cameraTarget ?? initialCamera;
}

export async function fireMapEvent(eventName, argument) {
  fireEvent(getMap(), eventName, argument);
  await flushPromises();
}
