import { fireEvent, screen } from '@testing-library/react-native';

import { createPlace, LISBON } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
} from '../../../test/support/userActions';

const PLACES = [
  createPlace({ name: 'Bamboo Grove', category: 'park', countryCode: 'JP', lat: 35, lng: 135.7 }),
  createPlace({ name: 'Viewpoint', countryCode: 'PT', note: 'Go at sunset', ...LISBON }),
  createPlace({ name: 'Night Owl', category: 'bar', createdAt: '2027-01-05T10:00:00.000Z' }),
];

let app;

beforeEach(async () => {
  app = await renderApp({ places: PLACES });
});

function getRowNames() {
  const rows = screen.queryAllByRole('button', { name: /, (Park|Attraction|Bar)/ });
  // FlashList recycles cells, so the tree order is not the order on screen.
  const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);
  return rows
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function performRowAction(placeName, actionName) {
  return performAction(() =>
    fireEvent(queryPlaceRow(placeName), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function selectSortOrder(name) {
  await pressButton(/^Sort:/);
  await pressControl('radio', name);
}

test('a place without a country is under "Unknown country"', () => {
  expect(screen.getByText('Unknown country')).toBeOnTheScreen();
});

test('a row that matches only by its note shows the excerpt', async () => {
  await enterText('Search your places', 'sunset');

  expect(queryPlaceRow('Viewpoint')).toHaveTextContent(/Go at sunset/);
});

test('several category chips can be selected', async () => {
  await pressControl('checkbox', 'Bar');
  await pressControl('checkbox', 'Park');

  expect(getRowNames()).toEqual(['Bamboo Grove', 'Night Owl']);
});

test('a query without matches shows "No matches"', async () => {
  await enterText('Search your places', 'volcano');

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

test('Clear filters shows every place again', async () => {
  await pressControl('checkbox', 'Hotel');
  await enterText('Search your places', 'volcano');

  await pressButton('Clear filters');

  expect(getRowNames()).toHaveLength(PLACES.length);
});

test('location is not requested at launch', () => {
  expect(app.device.location.state.getState().permission).toBe('undetermined');
});

test('Nearest orders the rows by distance', async () => {
  await selectSortOrder(/^Nearest/);

  expect(getRowNames()).toEqual(['Viewpoint', 'Bamboo Grove', 'Night Owl']);
});

test('rows show the distance once location is granted', async () => {
  app.device.location.state.setState({ permission: 'granted' });

  await performAction(() => app.device.appState.setStatus('active'));

  expect(queryPlaceRow('Viewpoint')).toHaveTextContent(/310 m/);
});

test('denying location keeps the country order', async () => {
  app.device.location.state.setState({ promptAnswer: 'denied' });

  await selectSortOrder(/^Nearest/);
  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Sort: By country' })).toBeOnTheScreen();
});

test('Newest puts the last added place first', async () => {
  await selectSortOrder(/^Newest/);

  expect(getRowNames()[0]).toBe('Night Owl');
});

test('the row action marks a place visited', async () => {
  await performRowAction('Night Owl', 'toggleVisited');

  expect(queryPlaceRow('Night Owl')).toHaveAccessibleName(/visited$/);
});

test('Undo reverts the row action', async () => {
  await performRowAction('Night Owl', 'toggleVisited');

  await pressButton('Undo');

  expect(queryPlaceRow('Night Owl')).not.toHaveAccessibleName(/visited$/);
});

test('a confirmed deletion removes the row', async () => {
  await performRowAction('Night Owl', 'delete');

  await pressButton('Delete');

  expect(queryPlaceRow('Night Owl')).toBeNull();
});

test('Android’s back button cancels the deletion', async () => {
  await performRowAction('Night Owl', 'delete');

  await performAction(app.device.backButton.pressBack);

  expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
});
