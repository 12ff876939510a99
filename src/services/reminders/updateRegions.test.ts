import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import {
  createEnabledReminderContext,
  createReminderContext,
  createReminderLine,
  createReminderPlace,
  OUTSIDE_POSITION,
} from '../../../test/support/reminderContext';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';

describe('up to 20 reminders', () => {
  const place = createReminderPlace();

  test('they are registered without a position', async () => {
    const context = await createEnabledReminderContext(createReminderLine(20));

    expect(context.getRegionIds()).toHaveLength(20);
    expect(context.location.state.getState().lastFix).toBeNull();
  });

  test.each(['local', 'sync'])('a reminder with origin=%s is registered', async (origin) => {
    const context = await createEnabledReminderContext([]);

    await context.runAction(() =>
      context.placeRepository.writeRecords(origin, async () => [place]),
    );

    expect(context.getRegionIds()).toEqual([place.id]);
  });

  test('a change that leaves the regions equal registers nothing', async () => {
    const context = await createEnabledReminderContext([place]);

    await context.saveRecords([{ ...place, note: 'Closed on Mondays' }]);

    expect(context.getRegistrationCount()).toBe(1);
  });

  test('each foreground registers again, even if the regions are equal', async () => {
    const context = await createEnabledReminderContext([place]);

    await context.foregroundApp();

    expect(context.getRegistrationCount()).toBe(2);
  });

  test('a background launch registers nothing', async () => {
    const context = await createEnabledReminderContext([place]);

    await context.runAction(context.reminderService.start);

    expect(context.getRegistrationCount()).toBe(1);
  });

  test('removing the last reminder unregisters the task without a failure', async () => {
    const context = await createEnabledReminderContext([place]);

    await context.saveRecords([{ ...place, remind: false }]);

    expect(context.getRegionIds()).toEqual([]);
    expect(context.getStatus()).toEqual({ state: 'on' });
  });

  test('disabling reminders unregisters the regions', async () => {
    const context = await createEnabledReminderContext([place]);

    await context.reminderService.disableReminders();

    expect(context.getRegionIds()).toEqual([]);
  });

  test('a failed registration is reported, and the retry task repeats it', async () => {
    const context = await createEnabledReminderContext([]);
    jest.spyOn(context.geofencing, 'registerRegions').mockRejectedValueOnce(new Error('Busy'));
    await context.saveRecords([place]);
    expect(context.getStatus()).toEqual({ state: 'failed' });

    await context.advanceTime(15 * MINUTE_MS);

    expect(context.getRegionIds()).toEqual([place.id]);
  });
});

describe('more than 20 reminders', () => {
  const places = createReminderLine(40);
  const farthestPlace = places.at(-1);

  test('a boundary exit registers the places around the new position', async () => {
    const context = await createEnabledReminderContext(places);
    await context.advanceTime(30 * MINUTE_MS);

    await context.moveUser(offsetNorth(farthestPlace, 500));

    expect(context.getRegionIds()).toContain(farthestPlace.id);
  });

  test('the exits that a registration replays cause no further registration', async () => {
    const context = await createEnabledReminderContext(places);

    expect(context.getRegistrationCount()).toBe(1);
  });

  test('a cached position from before the boundary exit is replaced by a new fix', async () => {
    const context = await createEnabledReminderContext(places);
    await context.advanceTime(SECOND_MS);

    await context.moveUser(offsetNorth(farthestPlace, 100));

    expect(context.getNotifiedIds()).toEqual([farthestPlace.id]);
  });

  test('a boundary exit that every fix contradicts is left to the retry task', async () => {
    const context = await createEnabledReminderContext(places);
    const boundary = (await context.geofencing.getRegions()).at(-1);
    await context.moveUser(offsetNorth(OUTSIDE_POSITION, 10));

    await context.geofencing.deliverEvent({ type: 'exit', region: boundary });

    expect(context.getRegistrationCount()).toBe(1);
    expect(context.isRetryRegistered()).toBe(true);
  });

  test('a duplicate exit from a replaced boundary changes nothing', async () => {
    const context = await createEnabledReminderContext(places);
    const replacedBoundary = (await context.geofencing.getRegions()).at(-1);
    await context.moveUser(offsetNorth(farthestPlace, 500));

    await context.geofencing.deliverEvent({ type: 'exit', region: replacedBoundary });

    expect(context.getRegistrationCount()).toBe(2);
    expect(context.isRetryRegistered()).toBe(false);
  });

  test('a wide radius notifies even if 20 other places are nearer', async () => {
    const origin = offsetNorth(OUTSIDE_POSITION, 300);
    const widePlace = createReminderPlace({ ...offsetNorth(origin, 600), remindRadiusM: 1000 });

    const context = await createEnabledReminderContext([
      ...createReminderLine(20, { origin, spacingM: 10 }),
      widePlace,
    ]);

    expect(context.getNotifiedIds()).toEqual([widePlace.id]);
  });

  test('changes made during the wait for a position share one further update', async () => {
    const context = await createEnabledReminderContext(places);
    await context.setLocationState({ hasSignal: false, lastFix: null });
    const getPosition = jest.spyOn(context.positionService, 'getPosition');
    for (let index = 0; index < 5; index += 1) await context.saveRecords([createPlace()]);

    await context.setLocationState({ hasSignal: true });
    await context.advanceTime(10 * SECOND_MS);

    expect(getPosition).toHaveBeenCalledTimes(2);
  });

  test('a region event scans no table of places', async () => {
    const context = await createEnabledReminderContext(places);
    context.sqlite.statements.length = 0;

    await context.moveUser(offsetNorth(farthestPlace, 100));

    const queries = context.sqlite.statements.filter((sql) => sql.includes('FROM places'));
    const plans = await Promise.all(
      queries.map((sql) => context.sqlite.selectRows(`EXPLAIN QUERY PLAN ${sql}`)),
    );
    expect(JSON.stringify(plans)).toContain('SEARCH places');
    expect(JSON.stringify(plans)).not.toContain('SCAN places');
  });
});

describe('a flight from Lisbon to Tokyo, with no signal at the boundary exit', () => {
  const TOKYO = { lat: 35.68, lng: 139.76 };
  const tokyoPlace = createReminderPlace(TOKYO);
  let context;
  let lisbonRegionIds;

  beforeEach(async () => {
    context = await createEnabledReminderContext([...createReminderLine(25), tokyoPlace]);
    lisbonRegionIds = context.getRegionIds();
    await context.advanceTime(30 * MINUTE_MS);
    await context.setLocationState({ hasSignal: false, position: offsetNorth(LISBON, 200_000) });
  });

  async function restoreSignalInTokyo() {
    await context.setLocationState({ hasSignal: true, position: offsetNorth(TOKYO, -15_000) });
    await context.advanceTime(15 * MINUTE_MS);
  }

  test('the Lisbon regions stay while no position is available', async () => {
    await context.advanceTime(10 * SECOND_MS);

    expect(context.getStatus()).toEqual({ state: 'awaitingPosition' });
    expect(context.getRegionIds()).toEqual(lisbonRegionIds);
  });

  test('after a retry without a signal, a Tokyo place notifies with the app still closed', async () => {
    await context.advanceTime(10 * SECOND_MS);
    await context.advanceTime(15 * MINUTE_MS);
    await context.advanceTime(10 * SECOND_MS);
    await restoreSignalInTokyo();

    await context.moveUser(TOKYO);

    expect(context.getNotifiedIds()).toEqual([tokyoPlace.id]);
  });

  test('opening the app in Tokyo without a network ranks the places by GPS', async () => {
    await context.advanceTime(10 * SECOND_MS);
    await context.setLocationState({ hasSignal: true, isGpsOnly: true, position: TOKYO });

    await context.foregroundApp();
    await context.advanceTime(10 * SECOND_MS);

    expect(context.getRegionIds()).toContain(tokyoPlace.id);
  });

  test('the retry task is registered before the wait, which the system may cut short', () => {
    expect(context.isRetryRegistered()).toBe(true);
  });

  test('the retry task ranks the places in a new process', async () => {
    await context.advanceTime(10 * SECOND_MS);
    context = createReminderContext(context.device);

    await restoreSignalInTokyo();

    expect(context.getRegionIds()).toContain(tokyoPlace.id);
  });

  test('the retry task is unregistered once it succeeds', async () => {
    await context.advanceTime(10 * SECOND_MS);

    await restoreSignalInTokyo();

    expect(context.isRetryRegistered()).toBe(false);
  });
});
