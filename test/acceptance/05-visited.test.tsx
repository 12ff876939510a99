import { createPlace, LISBON } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { openPlace, pressButton, pressControl, queryPlaceRow } from '../support/userActions';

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
