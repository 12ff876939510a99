import { screen } from '@testing-library/react-native';

import { getPinLabels } from '../support/map';
import { renderApp } from '../support/renderApp';
import { pressButton, selectTab, submitSearch } from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Add a place');
  await submitSearch('museum');
  await pressButton(/^City Museum,/);
  await pressButton('Save');
});

test('a searched place has coordinates', () => {
  expect(screen.getByText('1.29000, 103.85000')).toBeOnTheScreen();
});

test('a searched place has a country', () => {
  expect(screen.getByText(/🇸🇬 Singapore/)).toBeOnTheScreen();
});

test('a searched place has a pin on the map', async () => {
  await pressButton('Back');
  await selectTab('Map');

  expect(getPinLabels()).toEqual(['City Museum (museum)']);
});
