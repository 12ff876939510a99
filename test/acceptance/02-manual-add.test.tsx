import { screen, within } from '@testing-library/react-native';

import { createTestDevice, renderApp } from '../support/renderApp';
import { enterText, pressButton, pressControl, queryPlaceRow } from '../support/userActions';

test('a place added offline appears under its country with its category icon', async () => {
  const device = createTestDevice();
  device.network.state.setState({ isConnected: false });
  await renderApp({ device });

  await pressButton('Add a place');
  await enterText('Name', 'Harbor Noodle Bar');
  await pressControl('radio', 'Restaurant');
  await enterText('Note', 'try the laksa');
  await pressButton('Country: not set');
  await enterText('Search countries', 'singa');
  await pressControl('radio', 'Singapore');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Singapore, 1 place' })).toBeOnTheScreen();
  const row = within(queryPlaceRow('Harbor Noodle Bar'));
  expect(row.UNSAFE_queryAllByProps({ name: 'restaurant' })).not.toHaveLength(0);
});
