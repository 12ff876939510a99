import { screen } from '@testing-library/react-native';

import { deferPosition } from '../../../../test/support/deferPosition';
import { LISBON } from '../../../../test/support/factories';
import { renderApp } from '../../../../test/support/renderApp';
import { enterText, pressButton, selectTab } from '../../../../test/support/userActions';

let location;
let stores;

beforeEach(async () => {
  const app = await renderApp();
  location = app.device.location;
  stores = app.stores;
  await pressButton('Add a place');
  await selectTab('Manual');
});

test('Use my location fills the coordinates', async () => {
  await pressButton('Use my location');

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('38.71390, -9.13340');
});

test('an approximate position is reported with its error', async () => {
  location.state.setState({ accuracyM: 800 });

  await pressButton('Use my location');

  expect(screen.getByText(/It may be up to 800\sm off/)).toBeOnTheScreen();
});

test('a late position does not replace coordinates that were typed meanwhile', async () => {
  const resolvePosition = deferPosition(location);
  await pressButton('Use my location');
  await enterText('Coordinates', '48.8584, 2.2945');

  await resolvePosition(LISBON);

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(/^48\.8584/);
});

describe('while the position is pending', () => {
  let resolvePosition;

  beforeEach(async () => {
    resolvePosition = deferPosition(location);
    await enterText('Name', 'Trailhead');
    await pressButton('Use my location');
  });

  test('Save offers to wait for the position', async () => {
    await pressButton('Save');
    await pressButton('Wait');

    await resolvePosition(LISBON);
    await pressButton('Save');

    expect(stores.places.getState().entries).toMatchObject([{ place: LISBON }]);
  });

  test('Save now saves without the position', async () => {
    await pressButton('Save');

    await pressButton('Save now');

    expect(stores.places.getState().entries).toMatchObject([{ place: { lat: null } }]);
  });

  test('Save does not ask after coordinates were typed', async () => {
    await enterText('Coordinates', '48.8584, 2.2945');

    await pressButton('Save');

    expect(stores.places.getState().entries).toMatchObject([{ place: { lat: 48.8584 } }]);
  });
});
