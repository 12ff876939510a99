import { createRandom } from '../../../dev/data/random';
import { LISBON, offsetNorth } from '../../../test/support/factories';
import { createReminderContext, createReminderPlace } from '../../../test/support/reminderContext';
import { SECOND_MS } from '../../constants/time';
import { getDistanceM } from '../../domain/geo';

const SEEDS = [1, 2, 3];
const PLACE_COUNT = 500;
const SQUARE_SIDE_M = 10_000;
const BOUNDARY_EXIT_LAG_M = 100;
const WALK_LENGTH_KM = 50;
// 4.8 km/h, so a whole walk lies within one cooldown.
const STEP_LENGTH_M = 20;
const STEP_DURATION_MS = 15 * SECOND_MS;
const STEP_COUNT = (WALK_LENGTH_KM * 1000) / STEP_LENGTH_M;

function generatePosition(random) {
  const latSpan = offsetNorth(LISBON, SQUARE_SIDE_M).lat - LISBON.lat;
  const lngSpan = latSpan / Math.cos((LISBON.lat * Math.PI) / 180);
  return {
    lat: LISBON.lat + random.nextFloat() * latSpan,
    lng: LISBON.lng + random.nextFloat() * lngSpan,
  };
}

function generateReminders(random) {
  return Array.from({ length: PLACE_COUNT }, (_, index) =>
    createReminderPlace({
      ...generatePosition(random),
      remindRadiusM: index % 2 === 0 ? 200 : random.nextInteger(100, 500),
    }),
  );
}

/** Returns equal steps along straight lines between random waypoints. */
function generatePath(random) {
  const path = [generatePosition(random)];
  let waypoint = generatePosition(random);
  while (path.length <= STEP_COUNT) {
    const { lat, lng } = path.at(-1);
    const fraction = STEP_LENGTH_M / getDistanceM({ lat, lng }, waypoint);
    if (fraction > 1) {
      waypoint = generatePosition(random);
    } else {
      path.push({
        lat: lat + (waypoint.lat - lat) * fraction,
        lng: lng + (waypoint.lng - lng) * fraction,
      });
    }
  }
  return path;
}

async function simulateWalk(seed) {
  const random = createRandom(seed);
  const places = generateReminders(random);
  const path = generatePath(random);
  const context = createReminderContext();
  context.geofencing.state.setState({ boundaryExitLagM: BOUNDARY_EXIT_LAG_M });
  await context.saveRecords(places);
  await context.moveUser(path[0]);
  await context.enableReminders();

  let maxRegionCount = 0;
  for (const position of path) {
    context.clock.advanceTime(STEP_DURATION_MS);
    await context.moveUser(position);
    maxRegionCount = Math.max(maxRegionCount, context.getRegionIds().length);
  }

  const enteredPlaces = places.filter((place) =>
    path.some((position) => getDistanceM(position, place) <= place.remindRadiusM),
  );
  return {
    maxRegionCount,
    enteredIds: enteredPlaces.map((place) => place.id),
    notifiedIds: context.getNotifiedIds(),
    registrationCount: context.getRegistrationCount(),
  };
}

describe.each(SEEDS)('a 50 km walk among 500 reminders, seed=%i', (seed) => {
  let walk;

  beforeAll(async () => {
    walk = await simulateWalk(seed);
  });

  test('at least 99% of the entered radii notify', () => {
    const notifiedEntries = walk.enteredIds.filter((id) => walk.notifiedIds.includes(id));

    expect(notifiedEntries.length / walk.enteredIds.length).toBeGreaterThanOrEqual(0.99);
  });

  test('only entered radii notify', () => {
    expect(walk.enteredIds).toEqual(expect.arrayContaining(walk.notifiedIds));
  });

  test('no place notifies twice', () => {
    expect(walk.notifiedIds).toEqual([...new Set(walk.notifiedIds)]);
  });

  test('at most 20 regions are registered', () => {
    expect(walk.maxRegionCount).toBeLessThanOrEqual(20);
  });

  test('there are at most 2 registrations per km', () => {
    expect(walk.registrationCount / WALK_LENGTH_KM).toBeLessThanOrEqual(2);
  });
});
