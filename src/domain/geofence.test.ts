import { createTombstone, LISBON, offsetNorth } from '../../test/support/factories';
import { createReminderLine, createReminderPlace } from '../../test/support/reminderContext';
import { areRegionSetsEqual, BOUNDARY_IDENTIFIER, selectGeofenceRegions } from './geofence';

function selectIdentifiers(places, position) {
  return selectGeofenceRegions(places, position).map((region) => region.identifier);
}

function selectBoundary(places) {
  return selectGeofenceRegions(places, LISBON).at(-1);
}

describe('selectGeofenceRegions', () => {
  test('a region has the id, coordinates and radius of its place', () => {
    const place = createReminderPlace({ remindRadiusM: 350 });

    expect(selectGeofenceRegions([place], LISBON)).toEqual([
      {
        identifier: place.id,
        latitude: LISBON.lat,
        longitude: LISBON.lng,
        radius: 350,
        notifyOnEnter: true,
        notifyOnExit: true,
      },
    ]);
  });

  test.each([
    ['a visited place', createReminderPlace({ visited: true })],
    ['a place without a reminder', createReminderPlace({ remind: false })],
    ['a place without coordinates', createReminderPlace({ lat: null, lng: null })],
    ['a tombstone', createTombstone()],
  ])('%s has no region', (_, record) => {
    expect(selectGeofenceRegions([record], LISBON)).toEqual([]);
  });

  test('20 candidates need no position and no boundary', () => {
    const places = createReminderLine(20);

    expect(selectIdentifiers(places, null)).toEqual(places.map((place) => place.id));
  });

  test('21 candidates give the nearest 19 and the boundary', () => {
    const places = createReminderLine(21);
    const nearestIds = places.slice(0, 19).map((place) => place.id);

    expect(selectIdentifiers(places.toReversed(), LISBON)).toEqual([
      ...nearestIds,
      BOUNDARY_IDENTIFIER,
    ]);
  });

  test('21 candidates cannot be ranked without a position', () => {
    expect(selectGeofenceRegions(createReminderLine(21), null)).toEqual([]);
  });

  test('distance is measured across the antimeridian', () => {
    const position = { lat: -16.8, lng: 179.999 };
    const nearestPlace = createReminderPlace({ lat: -16.8, lng: -179.999 });
    const places = [...createReminderLine(20, { origin: position }), nearestPlace];

    expect(selectIdentifiers(places, position)[0]).toBe(nearestPlace.id);
  });
});

describe('the boundary', () => {
  test('is centred on the position and reports exits only', () => {
    expect(selectBoundary(createReminderLine(21))).toMatchObject({
      latitude: LISBON.lat,
      longitude: LISBON.lng,
      notifyOnEnter: false,
      notifyOnExit: true,
    });
  });

  test('ends 100 m before the nearest unregistered radius, which may belong to a farther place', () => {
    const widePlace = createReminderPlace({ ...offsetNorth(LISBON, 20_500), remindRadiusM: 1000 });

    const { radius } = selectBoundary([...createReminderLine(20), widePlace]);

    expect(radius).toBeCloseTo(20_500 - 1000 - 100, -1);
  });

  test('has a radius of at least 150 m', () => {
    expect(selectBoundary(createReminderLine(30, { spacingM: 5 })).radius).toBe(150);
  });

  test('has a radius of at most 50 km', () => {
    expect(selectBoundary(createReminderLine(21, { spacingM: 100_000 })).radius).toBe(50_000);
  });
});

describe('areRegionSetsEqual', () => {
  const [first, second] = selectGeofenceRegions(createReminderLine(2), null);

  test('ignores the order', () => {
    expect(areRegionSetsEqual([first, second], [second, first])).toBe(true);
  });

  test.each([
    ['an added region', [first, second]],
    ['another identifier', [{ ...first, identifier: second.identifier }]],
    ['another radius', [{ ...first, radius: 250 }]],
    ['another centre', [{ ...first, latitude: second.latitude }]],
  ])('detects %s', (_, regions) => {
    expect(areRegionSetsEqual([first], regions)).toBe(false);
  });
});
