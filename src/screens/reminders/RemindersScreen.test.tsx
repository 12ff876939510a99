import { screen } from '@testing-library/react-native';

import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { createReminderPlace, INSIDE_POSITION } from '../../../test/support/reminderContext';
import { renderApp } from '../../../test/support/renderApp';
import { renderAppWithReminders } from '../../../test/support/renderAppWithReminders';
import {
  openPlace,
  pressButton,
  queryPlaceRow,
  selectTab,
} from '../../../test/support/userActions';

const NEAR_PLACE = createReminderPlace({ name: 'Night Owl', remindRadiusM: 350 });
const FAR_PLACE = createReminderPlace({ name: 'City Museum', ...offsetNorth(LISBON, 5000) });

async function openReminders() {
  await selectTab('Settings');
  await pressButton('Places with a reminder');
}

function getListedNames() {
  const rows = screen.getAllByRole('button', { name: /, Within / });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('places are listed nearest first', async () => {
  await renderAppWithReminders([FAR_PLACE, NEAR_PLACE]);

  await openReminders();

  expect(getListedNames()).toEqual(['Night Owl', 'City Museum']);
});

test('visited places and places without a reminder are not listed', async () => {
  const visitedPlace = createReminderPlace({ visited: true });
  await renderAppWithReminders([NEAR_PLACE, visitedPlace, createPlace(LISBON)]);

  await openReminders();

  expect(getListedNames()).toEqual(['Night Owl']);
});

test('without a position, the screen offers to request one', async () => {
  await renderApp({ places: [FAR_PLACE, NEAR_PLACE] });
  await openReminders();

  await pressButton('Show nearest first');

  expect(screen.getByRole('heading', { name: 'Nearest first' })).toBeOnTheScreen();
});

test('without a position, a row names the country that orders it', async () => {
  await renderApp({ places: [{ ...NEAR_PLACE, countryCode: 'PT' }] });

  await openReminders();

  expect(queryPlaceRow('Night Owl')).toHaveTextContent(/Portugal/);
});

test('the row of a place that never notified shows its radius and says so', async () => {
  await renderAppWithReminders([NEAR_PLACE]);

  await openReminders();

  expect(queryPlaceRow('Night Owl')).toHaveTextContent(/Within 350 m\sNot reminded yet/);
});

test('a row shows the time of a notification that fires while the screen is open', async () => {
  const { moveUser } = await renderAppWithReminders([NEAR_PLACE]);
  await openReminders();

  await moveUser(INSIDE_POSITION);

  expect(queryPlaceRow('Night Owl')).toHaveTextContent(/Last reminder: Today, \d+:\d\d/);
});

test('a row shows the time of a notification from before a restart', async () => {
  const { moveUser, restartApp } = await renderAppWithReminders([NEAR_PLACE]);
  await moveUser(INSIDE_POSITION);
  await restartApp();

  await openReminders();

  expect(queryPlaceRow('Night Owl')).toHaveTextContent(/Last reminder: Today/);
});

test('a row opens its place', async () => {
  await renderAppWithReminders([NEAR_PLACE]);
  await openReminders();

  await openPlace('Night Owl');

  expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
});

test('the empty state leads to Places', async () => {
  await renderApp({ places: [createPlace()] });
  await openReminders();
  expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen();

  await pressButton('Browse places');

  expect(screen.getByRole('tab', { name: 'Places' })).toBeSelected();
});
