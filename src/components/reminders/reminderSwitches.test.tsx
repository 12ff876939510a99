import { screen } from '@testing-library/react-native';

import { createPlace, LISBON } from '../../../test/support/factories';
import {
  createReminderLine,
  createReminderPlace,
  grantReminderPermissions,
} from '../../../test/support/reminderContext';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import { renderAppWithReminders } from '../../../test/support/renderAppWithReminders';
import { adjustSlider } from '../../../test/support/slider';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  selectTab,
} from '../../../test/support/userActions';
import { SECOND_MS } from '../../constants/time';

const MASTER_SWITCH = 'Nearby reminders';
const PLACE_SWITCH = 'Remind me nearby';
const SETUP_TITLE = 'Turn on nearby reminders?';
const BLOCKED_TITLE = 'Reminders need background location';

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

async function changeSystemSettings(device, applyChange) {
  await performAction(() => device.appState.setStatus('background'));
  applyChange(device);
  await performAction(() => device.appState.setStatus('active'));
}

describe('turning on the master switch', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({ places: [createReminderPlace(), createPlace()] }));
    await selectTab('Settings');
  });

  async function refuseBackgroundLocation() {
    device.geofencing.state.setState({ promptAnswer: 'denied' });
    await pressControl('switch', MASTER_SWITCH);
    await pressButton('Continue');
  }

  test('an explanation precedes the system prompts', async () => {
    await pressControl('switch', MASTER_SWITCH);

    expect(screen.getByRole('heading', { name: SETUP_TITLE })).toBeOnTheScreen();
    expect(device.notifications.state.getState().permission).toBe('undetermined');
  });

  test('Not now leaves it off', async () => {
    await pressControl('switch', MASTER_SWITCH);

    await pressButton('Not now');

    expect(getSwitch(MASTER_SWITCH)).not.toBeChecked();
  });

  test('granting every prompt turns it on and counts the reminders', async () => {
    await pressControl('switch', MASTER_SWITCH);

    await pressButton('Continue');

    expect(getSwitch(MASTER_SWITCH)).toBeChecked();
    expect(screen.getByText('On for 1 place')).toBeOnTheScreen();
  });

  test('granting location adds distances to the list', async () => {
    await pressControl('switch', MASTER_SWITCH);
    await pressButton('Continue');

    await selectTab('Places');

    expect(screen.getByRole('button', { name: /\d k?m/ })).toBeOnTheScreen();
  });

  test('the explanation is skipped when every permission is granted', async () => {
    grantReminderPermissions(device);

    await pressControl('switch', MASTER_SWITCH);

    expect(getSwitch(MASTER_SWITCH)).toBeChecked();
  });

  test('after a refusal, a grant in the system settings turns it on', async () => {
    await refuseBackgroundLocation();

    await changeSystemSettings(device, grantReminderPermissions);

    expect(getSwitch(MASTER_SWITCH)).toBeChecked();
  });

  test('after a refusal, Keep off removes the message', async () => {
    await refuseBackgroundLocation();

    await pressButton('Keep off');

    expect(screen.queryByText(BLOCKED_TITLE)).toBeNull();
  });

  test('without Play services, it stays off and says why', async () => {
    grantReminderPermissions(device);
    device.location.state.setState({ hasPlayServices: false });

    await pressControl('switch', MASTER_SWITCH);

    expect(getSwitch(MASTER_SWITCH)).not.toBeChecked();
    expect(screen.getByText('Reminders need Google Play services')).toBeOnTheScreen();
  });

  test('a failed write is reported and leaves it off', async () => {
    grantReminderPermissions(device);
    device.sqlite.failStatements(/INTO settings/);

    await pressControl('switch', MASTER_SWITCH);

    expect(screen.getByText('Couldn’t turn on reminders')).toBeOnTheScreen();
    expect(getSwitch(MASTER_SWITCH)).not.toBeChecked();
  });

  test('a failed registration leaves it off until Try again succeeds', async () => {
    grantReminderPermissions(device);
    jest.spyOn(device.geofencing, 'registerRegions').mockRejectedValueOnce(new Error('Busy'));
    await pressControl('switch', MASTER_SWITCH);
    expect(getSwitch(MASTER_SWITCH)).not.toBeChecked();

    await pressButton('Try again');

    expect(getSwitch(MASTER_SWITCH)).toBeChecked();
  });
});

describe('with the master switch on', () => {
  test.each([
    ['Allow always-on location', 'geofencing', { permission: 'denied' }],
    ['Allow precise location', 'location', { isPrecise: false }],
    ['Allow notifications', 'notifications', { permission: 'denied' }],
    ['Turn on location services', 'location', { areServicesEnabled: false }],
  ])('a later change turns it off with "%s"', async (message, dependencyName, state) => {
    const { device } = await renderAppWithReminders([createReminderPlace()]);
    await selectTab('Settings');

    await changeSystemSettings(device, () => device[dependencyName].state.setState(state));

    expect(getSwitch(MASTER_SWITCH)).not.toBeChecked();
    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  });

  test('more than 20 reminders without a position are shown as paused', async () => {
    const device = createTestDevice();
    device.location.state.setState({ hasSignal: false });
    await renderAppWithReminders(createReminderLine(21), { device });
    await selectTab('Settings');

    await performAction(() => device.clock.advanceTime(10 * SECOND_MS));

    expect(screen.getByRole('alert', { name: 'Waiting for your location' })).toBeOnTheScreen();
  });

  test('turning it off unregisters the regions', async () => {
    const { device } = await renderAppWithReminders([createReminderPlace()]);
    await selectTab('Settings');

    await pressControl('switch', MASTER_SWITCH);

    expect(await device.geofencing.getRegions()).toEqual([]);
  });
});

describe.each(['PlaceForm', 'PlaceDetail'])('the switch on %s', (routeName) => {
  async function openScreen(place) {
    await renderApp({ places: [place] });
    await navigateTo(routeName, { placeId: place.id });
  }

  test('is disabled with a hint when the place has no coordinates', async () => {
    await openScreen(createPlace());

    expect(getSwitch(PLACE_SWITCH)).toBeDisabled();
    expect(getSwitch(PLACE_SWITCH)).toHaveTextContent(/add a pin/i);
  });

  test('is disabled with a hint when the place is visited', async () => {
    await openScreen(createReminderPlace({ visited: true }));

    expect(getSwitch(PLACE_SWITCH)).toBeDisabled();
    expect(getSwitch(PLACE_SWITCH)).toHaveTextContent(/Off for visited places/);
  });

  test('offers to turn on the master switch', async () => {
    await openScreen(createPlace(LISBON));

    await pressControl('switch', PLACE_SWITCH);

    expect(screen.getByRole('heading', { name: SETUP_TITLE })).toBeOnTheScreen();
  });

  test('stays on with a notice when that offer is declined', async () => {
    await openScreen(createPlace(LISBON));
    await pressControl('switch', PLACE_SWITCH);

    await pressButton('Not now');

    expect(getSwitch(PLACE_SWITCH)).toBeChecked();
    expect(screen.getByRole('alert', { name: 'Nearby reminders are off' })).toBeOnTheScreen();
  });
});

test('saving the form registers the radius of its slider', async () => {
  const place = createPlace(LISBON);
  const { device } = await renderAppWithReminders([place]);
  await navigateTo('PlaceForm', { placeId: place.id });
  await pressControl('switch', PLACE_SWITCH);
  await adjustSlider('Reminder radius', 'increment');

  await pressButton('Save');

  expect(await device.geofencing.getRegions()).toMatchObject([{ radius: 250 }]);
});

test('the switch on the detail registers the place at once', async () => {
  const place = createPlace(LISBON);
  const { device } = await renderAppWithReminders([place]);
  await navigateTo('PlaceDetail', { placeId: place.id });

  await pressControl('switch', PLACE_SWITCH);

  expect(await device.geofencing.getRegions()).toMatchObject([{ identifier: place.id }]);
});

test('the detail of a visited place shows its reminder as off', async () => {
  const place = createReminderPlace();
  await renderAppWithReminders([place]);
  await navigateTo('PlaceDetail', { placeId: place.id });

  await pressButton('Mark visited');

  expect(getSwitch(PLACE_SWITCH)).not.toBeChecked();
});
