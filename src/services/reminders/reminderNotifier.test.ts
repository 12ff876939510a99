import { createTombstone, LISBON, offsetNorth } from '../../../test/support/factories';
import {
  createEnabledReminderContext,
  createReminderContext,
  createReminderPlace,
  INSIDE_POSITION,
  OUTSIDE_POSITION,
} from '../../../test/support/reminderContext';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { selectGeofenceRegions } from '../../domain/geofence';

const PLACE = createReminderPlace({ name: 'Kissa Madoka', category: 'cafe' });
const ENTER_EVENT = { type: 'enter', region: selectGeofenceRegions([PLACE], null)[0] };
const INACTIVE_RECORDS = [
  ['visited', { ...PLACE, visited: true }],
  ['switched off', { ...PLACE, remind: false }],
  ['deleted', createTombstone({ id: PLACE.id })],
];

let context;

beforeEach(async () => {
  context = await createEnabledReminderContext([PLACE]);
});

async function enterRadius() {
  await context.moveUser(OUTSIDE_POSITION);
  await context.moveUser(INSIDE_POSITION);
}

async function moveWithoutEvents(position) {
  context.geofencing.state.setState({ isDroppingEvents: true });
  await context.moveUser(position);
  context.geofencing.state.setState({ isDroppingEvents: false });
}

test('after a restart, the task notifies from the database with no UI mounted', async () => {
  context = createReminderContext(context.device);

  await enterRadius();

  expect(context.notifications.state.getState().presented).toEqual([
    { id: PLACE.id, title: 'Kissa Madoka is nearby', body: 'Café · Within 200 m' },
  ]);
});

describe('cooldown', () => {
  test.each([
    ['23 h 59 min later', DAY_MS - MINUTE_MS, 1],
    ['24 h later', DAY_MS, 2],
    ['with the clock set back 1 h', -HOUR_MS, 1],
    ['with the clock set back 1 year', -365 * DAY_MS, 2],
  ])('a second entry %s (%i ms) makes the total %i', async (_, elapsedMs, expectedCount) => {
    await enterRadius();
    await context.advanceTime(elapsedMs);

    await enterRadius();

    expect(context.getNotifiedIds()).toHaveLength(expectedCount);
  });

  test('it survives a restart', async () => {
    await enterRadius();
    context = createReminderContext(context.device);

    await enterRadius();

    expect(context.getNotifiedIds()).toHaveLength(1);
  });

  test('a suppressed entry does not extend it', async () => {
    await enterRadius();
    await context.advanceTime(20 * HOUR_MS);
    await enterRadius();
    await context.advanceTime(5 * HOUR_MS);

    await enterRadius();

    expect(context.getNotifiedIds()).toHaveLength(2);
  });

  test('each place has its own', async () => {
    const secondPlace = createReminderPlace();
    await enterRadius();

    await context.saveRecords([secondPlace]);

    expect(context.getNotifiedIds()).toEqual([PLACE.id, secondPlace.id]);
  });

  test('concurrent events notify once', async () => {
    await Promise.all([ENTER_EVENT, ENTER_EVENT].map(context.geofencing.deliverEvent));

    expect(context.getNotifiedIds()).toHaveLength(1);
  });

  test('a notification that fails to post does not start it', async () => {
    jest.spyOn(context.notifications, 'postNotification').mockRejectedValueOnce(new Error('Busy'));
    await expect(context.geofencing.deliverEvent(ENTER_EVENT)).rejects.toThrow('Busy');

    await enterRadius();

    expect(context.getNotifiedIds()).toHaveLength(1);
  });

  test('an entry without the notification permission does not start it', async () => {
    context.notifications.state.setState({ permission: 'denied' });
    await enterRadius();
    context.notifications.state.setState({ permission: 'granted' });

    await enterRadius();

    expect(context.getNotifiedIds()).toHaveLength(1);
  });
});

describe('two days after an entry', () => {
  beforeEach(async () => {
    await enterRadius();
    await context.advanceTime(2 * DAY_MS);
  });

  test('the replayed entry of a user who stayed inside posts nothing', async () => {
    await context.foregroundApp();

    expect(context.getNotifiedIds()).toHaveLength(1);
  });

  test('a known position outside the radius replaces a lost exit event', async () => {
    await moveWithoutEvents(OUTSIDE_POSITION);
    await context.runAction(context.positionService.getPosition);

    await context.moveUser(INSIDE_POSITION);

    expect(context.getNotifiedIds()).toHaveLength(2);
  });

  test('the replay on foreground replaces a lost exit event', async () => {
    await moveWithoutEvents(OUTSIDE_POSITION);
    await context.foregroundApp();

    await context.moveUser(INSIDE_POSITION);

    expect(context.getNotifiedIds()).toHaveLength(2);
  });

  test('a position whose uncertainty overlaps the radius is not an exit', async () => {
    await context.setLocationState({ accuracyM: 500 });
    await moveWithoutEvents(offsetNorth(LISBON, 400));
    await context.runAction(context.positionService.getPosition);

    await context.moveUser(INSIDE_POSITION);

    expect(context.getNotifiedIds()).toHaveLength(1);
  });
});

describe('inactive reminders', () => {
  test.each(INACTIVE_RECORDS)(
    'a late event for a place that was %s posts nothing',
    async (_, record) => {
      await context.saveRecords([record]);

      await context.geofencing.deliverEvent(ENTER_EVENT);

      expect(context.getNotifiedIds()).toEqual([]);
    },
  );

  test('a late event posts nothing once reminders are disabled', async () => {
    await context.reminderService.disableReminders();

    await context.geofencing.deliverEvent(ENTER_EVENT);

    expect(context.getNotifiedIds()).toEqual([]);
  });

  test.each(INACTIVE_RECORDS)(
    'a notification is dismissed when its place is %s',
    async (_, record) => {
      await enterRadius();

      await context.saveRecords([record]);

      expect(await context.notifications.getPresentedIds()).toEqual([]);
    },
  );

  test('a notification stays when its place is edited', async () => {
    await enterRadius();

    await context.saveRecords([{ ...PLACE, note: 'Closed on Mondays' }]);

    expect(await context.notifications.getPresentedIds()).toEqual([PLACE.id]);
  });

  test('deleting a place deletes its log row', async () => {
    await enterRadius();

    await context.saveRecords([createTombstone({ id: PLACE.id })]);

    expect(await context.sqlite.selectRows('SELECT * FROM reminder_log')).toEqual([]);
  });
});
