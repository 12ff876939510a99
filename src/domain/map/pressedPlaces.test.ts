import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { buildPinFeatures } from './features';
import { findPressedPlaces } from './pressedPlaces';

const places = [200, 100, 0].map((distanceM) => createPlace(offsetNorth(LISBON, distanceM)));
const pins = buildPinFeatures(places).features;
const cluster = { ...pins[0], properties: { cluster_id: 7, point_count: 2 } };

test('a press that covers several pins selects the nearest', async () => {
  expect(await findPressedPlaces({ coordinates: LISBON, features: pins }, places)).toEqual([
    places[2],
  ]);
});

test('a press on a cluster returns all of its places', async () => {
  const getClusterLeaves = async (_, limit) => pins.slice(0, limit);

  const pressedPlaces = await findPressedPlaces(
    { coordinates: LISBON, features: [cluster], getClusterLeaves },
    places,
  );

  expect(pressedPlaces).toEqual(places.slice(0, 2));
});

test('a press on a cluster that no longer exists returns nothing', async () => {
  const getClusterLeaves = () => Promise.reject(new Error('No cluster with the specified id'));

  expect(
    await findPressedPlaces({ coordinates: LISBON, features: [cluster], getClusterLeaves }, places),
  ).toEqual([]);
});
