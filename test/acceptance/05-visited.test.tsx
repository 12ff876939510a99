import { createPlace, LISBON } from '../support/factories';
import { getPinLabels } from '../support/map';
import { renderApp } from '../support/renderApp';
import {
  openPlace,
  pressButton,
  pressControl,
  queryPlaceRow,
  selectTab,
} from '../support/userActions';

beforeEach(async () => {
  await renderApp({ places: [createPlace({ name: 'Night Owl', ...LISBON })] });
  await openPlace('Night Owl');
  await pressButton('Mark visited');
  await pressButton('Back');
});

test('a visited place is checked in the list', () => {
  expect(queryPlaceRow('Night Owl')).toHaveAccessibleName(/, visited$/);
});

test('hiding visited places removes it from the list', async () => {
  await pressControl('switch', 'Show visited');

  expect(queryPlaceRow('Night Owl')).toBeNull();
});

test('a visited place has the grey pin', async () => {
  await selectTab('Map');

  expect(getPinLabels()).toEqual(['Night Owl (attraction-visited)']);
});

test('hiding visited places removes it from the map', async () => {
  await selectTab('Map');
  await pressControl('switch', 'Show visited');

  expect(getPinLabels()).toEqual([]);
});
