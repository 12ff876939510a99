import { createPlace, LISBON, offsetNorth } from '../support/factories';
import { getPinLabels } from '../support/map';
import { renderApp } from '../support/renderApp';
import { pressControl, queryPlaceRow, selectTab } from '../support/userActions';

beforeEach(async () => {
  const cafe = createPlace({ name: 'Corner Coffee', category: 'cafe', ...LISBON });
  const bar = createPlace({ name: 'Night Owl', category: 'bar', ...offsetNorth(LISBON, 900) });
  await renderApp({ places: [cafe, bar] });
  await pressControl('checkbox', 'Bar');
});

test('the Bar chip leaves only the bar in the list', () => {
  expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
  expect(queryPlaceRow('Corner Coffee')).toBeNull();
});

test('the Bar chip leaves only the bar on the map', async () => {
  await selectTab('Map');

  expect(getPinLabels()).toEqual(['Night Owl (bar)']);
});
