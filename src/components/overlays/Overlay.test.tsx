import { fireEvent, screen } from '@testing-library/react-native';

import { createPlace } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import { performAction, pressButton } from '../../../test/support/userActions';

async function pressScrimAfter(delayMs) {
  const { device } = await renderApp({ places: [createPlace()] });
  await pressButton('Sort: By country');
  await performAction(() => device.clock.advanceTime(delayMs));
  const scrim = screen.getByTestId('scrim', { includeHiddenElements: true });
  await performAction(() => fireEvent.press(scrim));
}

test('a press on the scrim closes a sheet', async () => {
  await pressScrimAfter(1000);

  expect(screen.queryByRole('radio', { name: /^Newest/ })).toBeNull();
});

test('the second tap of a double tap leaves the sheet open', async () => {
  await pressScrimAfter(150);

  expect(screen.getByRole('radio', { name: /^Newest/ })).toBeOnTheScreen();
});
