import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/constants/time';
import { performAction, pressButton } from './userActions';

/** Backgrounds the app for 40 s, reopens it and fails the automatic prompt. */
export async function lockApp(device) {
  device.biometrics.state.setState({ nextResult: 'failed' });
  await performAction(() => device.appState.setStatus('background'));
  await performAction(() => device.clock.advanceTime(40 * SECOND_MS));
  await performAction(() => device.appState.setStatus('active'));
}

export async function unlockApp(device) {
  device.biometrics.state.setState({ nextResult: 'success' });
  await pressButton('Retry');
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Someplace is locked' });
}
