import { screen } from '@testing-library/react-native';

import { getMap } from '../support/map';
import { renderApp } from '../support/renderApp';
import { selectTab } from '../support/userActions';

test('a fresh install shows "No places yet"', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
});

test('a fresh install has no pins on the map', async () => {
  await renderApp();

  await selectTab('Map');

  expect(getMap().props.data.pins.features).toEqual([]);
});
