import { screen } from '@testing-library/react-native';

import { GEOCODER_RECORDS } from '../../../dev/data/geocoderRecords';
import { createPlace } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  performAction,
  pressButton,
  submitSearch,
} from '../../../test/support/userActions';

const OFFLINE_MESSAGE = 'Search needs a connection — add manually';

let device;
let searchPlaces;

beforeEach(async () => {
  ({ device } = await renderApp({ places: [createPlace({ externalId: 'fake-1' })] }));
  searchPlaces = jest.spyOn(device.geocoder, 'searchPlaces');
});

test('offline, the form opens on Manual with the explanation', async () => {
  await performAction(() => device.network.state.setState({ isConnected: false }));

  await pressButton('Add a place');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Manual' })).toBeSelected();
});

describe('online', () => {
  beforeEach(() => pressButton('Add a place'));

  test('typing sends no request', async () => {
    await enterText('Search for a place', 'museum');

    expect(searchPlaces).not.toHaveBeenCalled();
  });

  test('a repeated query is not answered from a cache', async () => {
    await submitSearch('city museum');
    await submitSearch('city museum');

    expect(searchPlaces).toHaveBeenCalledTimes(2);
  });

  test('a response to an earlier query is dropped', async () => {
    let resolveEarlierSearch;
    searchPlaces.mockReturnValueOnce(new Promise((resolve) => (resolveEarlierSearch = resolve)));
    await submitSearch('earlier');
    await submitSearch('city museum');

    await performAction(() => resolveEarlierSearch([{ ...GEOCODER_RECORDS[0], name: 'Stale' }]));

    expect(screen.queryByText('Stale')).toBeNull();
  });

  test('a result that is already saved is marked', async () => {
    await submitSearch('city museum');

    expect(
      await screen.findByRole('button', { name: /^City Museum.*already saved$/ }),
    ).toBeOnTheScreen();
  });

  test('a failed search explains the switch to Manual', async () => {
    device.geocoder.state.setState({ outcome: 'failure' });

    await submitSearch('Night Owl');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('a failed search carries the query over as the name', async () => {
    device.geocoder.state.setState({ outcome: 'failure' });

    await submitSearch('Night Owl');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Night Owl');
  });

  test('a query without results can be added by hand', async () => {
    await submitSearch('Night Owl');

    await pressButton('Add it by hand');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night Owl');
  });
});
