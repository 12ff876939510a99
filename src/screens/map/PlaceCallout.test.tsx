import { screen } from '@testing-library/react-native';

import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { fireMapEvent, getMap, openMap, pressPin } from '../../../test/support/map';
import {
  openPlace,
  performAction,
  pressButton,
  queryPlaceRow,
} from '../../../test/support/userActions';

const cafe = createPlace({ name: 'Corner Coffee', ...LISBON });
const bar = createPlace({ name: 'Night Owl', ...offsetNorth(LISBON, 900) });

test('pressing a pin and then its callout opens the place', async () => {
  await openMap([cafe, bar]);

  await pressPin(bar);
  await openPlace(bar.name);

  expect(screen.getByRole('heading', { name: bar.name })).toBeOnTheScreen();
});

test('pressing the map closes it', async () => {
  await openMap([cafe]);
  await pressPin(cafe);

  await fireMapEvent('press', offsetNorth(LISBON, 500));

  expect(queryPlaceRow(cafe.name)).toBeNull();
});

test('deleting its place closes it', async () => {
  const { services } = await openMap([cafe, bar]);
  await pressPin(cafe);

  await performAction(() => services.placeService.deletePlaces([cafe.id]));

  expect(queryPlaceRow(cafe.name)).toBeNull();
});

test('the pager reaches every place of a group that spans 18 m', async () => {
  const stalls = [0, -9, 9].map((offsetM, index) =>
    createPlace({ name: `Stall ${index + 1}`, ...offsetNorth(LISBON, offsetM) }),
  );
  await openMap(stalls);
  await pressPin(stalls[0]);

  await pressButton('Next place here');
  await pressButton('Next place here');

  expect(queryPlaceRow('Stall 3')).toBeOnTheScreen();
});

test.each(['Next place here', 'Previous place here'])(
  '"%s" reaches another place at the same coordinates',
  async (label) => {
    await openMap([cafe, { ...bar, ...LISBON }]);
    await pressButton('Cluster of 2');

    await pressButton(label);

    expect(queryPlaceRow(bar.name)).toBeOnTheScreen();
  },
);

test.each([
  [{ remind: true }, 1],
  [{ remind: false }, 0],
  [{ remind: true, visited: true }, 0],
])('a selected place with %j has %d reminder circles', async (fields, expectedCount) => {
  await openMap([{ ...cafe, ...fields }]);

  await pressPin(cafe);

  expect(getMap().props.data.reminderArea.features).toHaveLength(expectedCount);
});
