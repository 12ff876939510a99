import { screen } from '@testing-library/react-native';

import { createPlace } from '../support/factories';
import { lockApp, queryLockScreen, unlockApp } from '../support/lockActions';
import { createTestDevice, renderApp } from '../support/renderApp';
import {
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
  selectTab,
} from '../support/userActions';

const PLACE = createPlace();

function renderWithLock() {
  return renderApp({ places: [PLACE], settings: { lockEnabled: true } });
}

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

describe('Lock screen', () => {
  test('shows after 40 s in the background', async () => {
    const { device } = await renderWithLock();

    await lockApp(device);

    expect(queryLockScreen()).toBeVisible();
  });

  test('failed biometrics keep the content hidden', async () => {
    const { device } = await renderWithLock();
    await lockApp(device);

    await pressButton('Retry');

    expect(screen.getByText('That didn’t work. Try again, or use your passcode.')).toBeVisible();
    expect(queryPlaceRow(PLACE.name)).toBeNull();
  });

  test('unlocking at launch goes to Places', async () => {
    const { device, restartApp } = await renderWithLock();
    await selectTab('Settings');
    device.biometrics.state.setState({ nextResult: 'cancelled' });
    await restartApp();

    await unlockApp(device);

    expect(queryPlaceRow(PLACE.name)).toBeVisible();
  });

  test('does not show when no biometrics are enrolled', async () => {
    const { device } = await renderWithLock();
    device.biometrics.state.setState({ enrollment: 'notEnrolled' });

    await lockApp(device);

    expect(queryLockScreen()).toBeNull();
    expect(queryPlaceRow(PLACE.name)).toBeVisible();
  });
});

describe('Settings switch', () => {
  test('turning it on locks the app after the next timeout', async () => {
    const { device } = await renderApp();
    await selectTab('Settings');

    await pressControl('switch', 'App lock');
    await lockApp(device);

    expect(queryLockScreen()).toBeVisible();
  });

  test('stays on after a failed authentication', async () => {
    const { device } = await renderWithLock();
    await selectTab('Settings');
    device.biometrics.state.setState({ nextResult: 'failed' });

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).toBeChecked();
    expect(screen.getByText('App lock is still on')).toBeOnTheScreen();
  });

  test('stays off and names the cause when the setting cannot be stored', async () => {
    const { device } = await renderApp();
    await selectTab('Settings');
    device.sqlite.failStatements(/INTO settings/);

    await pressControl('switch', 'App lock');

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('names the method of the phone', async () => {
    const device = createTestDevice();
    device.biometrics.state.setState({ methods: ['fingerprint'] });
    await renderApp({ device });

    await selectTab('Settings');

    expect(getLockSwitch()).toHaveTextContent(/Fingerprint or passcode/);
  });

  test('is disabled, with a hint, when no biometrics are enrolled', async () => {
    const device = createTestDevice();
    device.biometrics.state.setState({ enrollment: 'notEnrolled' });
    await renderApp({ device });

    await selectTab('Settings');

    expect(getLockSwitch()).toBeDisabled();
    expect(getLockSwitch()).toHaveTextContent(/Set up Face ID/);
  });

  test('becomes enabled on returning from enrolment', async () => {
    const device = createTestDevice();
    device.biometrics.state.setState({ enrollment: 'notEnrolled' });
    await renderApp({ device });
    await selectTab('Settings');

    device.biometrics.state.setState({ enrollment: 'enrolled' });
    await performAction(() => device.appState.setStatus('active'));

    expect(getLockSwitch()).toBeEnabled();
  });
});
