import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton, pressControl, selectTab } from '../support/userActions';

let device;

beforeEach(async () => {
  ({ device } = await renderApp());
  device.location.state.setState({ promptAnswer: 'denied' });
  await selectTab('Settings');
  await pressControl('switch', 'Nearby reminders');
  await pressButton('Continue');
});

test('denying location reverts the toggle', () => {
  expect(screen.getByRole('switch', { name: 'Nearby reminders' })).not.toBeChecked();
});

test('a message explains what is missing', () => {
  expect(
    screen.getByRole('alert', { name: 'Reminders need background location' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Allow always-on location in your phone’s settings.')).toBeOnTheScreen();
});

test('Open settings opens the system settings', async () => {
  await pressButton('Open settings');

  expect(device.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a failure to open the system settings is reported', async () => {
  device.linking.openSettings.mockRejectedValue(new Error('No activity found'));

  await pressButton('Open settings');

  expect(screen.getByText('Couldn’t open settings')).toBeOnTheScreen();
});
