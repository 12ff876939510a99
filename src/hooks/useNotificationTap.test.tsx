import { screen } from '@testing-library/react-native';

import { createReminderPlace } from '../../test/support/reminderContext';
import { createTestDevice, renderApp } from '../../test/support/renderApp';
import {
  enterText,
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/support/userActions';
import { MINUTE_MS } from '../constants/time';
import { navigationRef } from '../navigation/navigationRef';

const PLACE = createReminderPlace({ name: 'Night Owl' });

let device;

beforeEach(() => {
  device = createTestDevice();
});

function launchApp(settings = null) {
  return renderApp({ device, places: [PLACE], settings });
}

function tapNotification() {
  return performAction(() => device.notifications.tapNotification(PLACE.id));
}

function setAppStatus(status) {
  return performAction(() => device.appState.setStatus(status));
}

function queryDetailHeading() {
  return screen.queryByRole('heading', { name: PLACE.name });
}

test('a tap in the foreground opens the place', async () => {
  await launchApp();

  await tapNotification();

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('a tap in the background opens the place once the app is active', async () => {
  await launchApp();
  await setAppStatus('background');
  await tapNotification();

  await setAppStatus('active');

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('a tap that starts the app opens the place', async () => {
  await tapNotification();

  await launchApp();

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('Back leads to Places, whichever screen was open', async () => {
  await launchApp();
  await selectTab('Settings');
  await navigateTo('About');
  await tapNotification();

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Places' })).toBeSelected();
});

test('a tap is handled once', async () => {
  await launchApp();
  await tapNotification();
  await pressButton('Back');

  await setAppStatus('background');
  await setAppStatus('active');

  expect(queryDetailHeading()).toBeNull();
});

test('a half-filled form stays beneath the place', async () => {
  await launchApp();
  await navigateTo('PlaceForm', { placeId: PLACE.id });
  await enterText('Note', 'Ask for the rooftop');
  await tapNotification();

  await pressButton('Back');

  expect(screen.getByDisplayValue('Ask for the rooftop')).toBeOnTheScreen();
});

test('an open sheet does not cover the place', async () => {
  await launchApp();
  await selectTab('Settings');
  await pressControl('switch', 'Nearby reminders');

  await tapNotification();

  expect(queryDetailHeading()).toBeOnTheScreen();
});

describe('a tap after the lock timeout', () => {
  beforeEach(async () => {
    await launchApp({ lockEnabled: true });
    device.biometrics.state.setState({ nextResult: 'failed' });
    await setAppStatus('background');
    await performAction(() => device.clock.advanceTime(MINUTE_MS));
    await tapNotification();
    await setAppStatus('active');
  });

  test('does not navigate while the app is locked', () => {
    expect(navigationRef.getCurrentRoute().name).toBe('Places');
  });

  test('opens the place after unlocking', async () => {
    device.biometrics.state.setState({ nextResult: 'success' });

    await pressButton('Retry');

    expect(queryDetailHeading()).toBeOnTheScreen();
  });
});
