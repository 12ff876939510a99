import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('a fresh install shows "No places yet"', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
});
