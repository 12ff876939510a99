import {
  createEnabledReminderContext,
  createReminderContext,
  createReminderPlace,
  grantReminderPermissions,
  INSIDE_POSITION,
} from '../../../test/support/reminderContext';
import { MINUTE_MS } from '../../constants/time';

const PLACE = createReminderPlace();

describe('enabling reminders', () => {
  let context;

  beforeEach(async () => {
    context = createReminderContext();
    await context.saveRecords([PLACE]);
  });

  test('requests notifications, then foreground location, then background location', async () => {
    const requests = [
      jest.spyOn(context.notifications, 'requestPermission'),
      jest.spyOn(context.location, 'requestForegroundPermission'),
      jest.spyOn(context.geofencing, 'requestBackgroundPermission'),
    ];

    await context.enableReminders();

    const [first, second, third] = requests.map(({ mock }) => mock.invocationCallOrder[0]);
    expect(first).toBeLessThan(second);
    expect(second).toBeLessThan(third);
  });

  test.each([
    ['location', { promptAnswer: 'denied' }, 'backgroundLocation'],
    ['geofencing', { promptAnswer: 'denied' }, 'backgroundLocation'],
    ['location', { isPrecise: false }, 'preciseLocation'],
    ['location', { areServicesEnabled: false }, 'locationServices'],
    ['notifications', { promptAnswer: 'denied' }, 'notifications'],
  ])('with %s in state %j, %s is missing', async (dependencyName, state, requirement) => {
    context[dependencyName].state.setState(state);

    await context.enableReminders();

    expect(context.getStatus()).toEqual({ state: 'blocked', missingRequirements: [requirement] });
    expect(context.getRegionIds()).toEqual([]);
  });

  describe('without Play services', () => {
    beforeEach(async () => {
      await context.setLocationState({ hasPlayServices: false });
      await context.enableReminders();
    });

    test('a change to a place keeps the status unsupported', async () => {
      await context.saveRecords([createReminderPlace()]);

      expect(context.getStatus()).toEqual({ state: 'unsupported' });
    });

    test('installing them completes the setup on the next foreground', async () => {
      await context.setLocationState({ hasPlayServices: true });

      await context.foregroundApp();

      expect(context.getRegionIds()).toEqual([PLACE.id]);
    });
  });

  describe('after a refusal', () => {
    beforeEach(async () => {
      context.geofencing.state.setState({ promptAnswer: 'denied' });
      await context.enableReminders();
    });

    test('no background work is scheduled', () => {
      expect(context.isRetryRegistered()).toBe(false);
    });

    test('a grant in the system settings completes the setup, even after a restart', async () => {
      grantReminderPermissions(context);
      context = createReminderContext(context.device);

      await context.foregroundApp();

      expect(context.getRegionIds()).toEqual([PLACE.id]);
    });

    test('a grant registers nothing once the user has cancelled the setup', async () => {
      await context.reminderService.disableReminders();
      grantReminderPermissions(context);

      await context.foregroundApp();

      expect(context.getRegionIds()).toEqual([]);
    });
  });
});

describe('with reminders enabled', () => {
  let context;

  beforeEach(async () => {
    context = await createEnabledReminderContext([PLACE]);
  });

  test('a revoked permission unregisters the regions on the next foreground', async () => {
    context.geofencing.state.setState({ permission: 'denied' });

    await context.foregroundApp();

    expect(context.getStatus()).toMatchObject({ state: 'blocked' });
    expect(context.getRegionIds()).toEqual([]);
  });

  test('a foreground does not prompt for an expired one-time permission', async () => {
    await context.setLocationState({ permission: 'undetermined' });

    await context.foregroundApp();

    expect(context.location.state.getState().permission).toBe('undetermined');
  });

  test('regions that were dropped with location services return while the app is closed', async () => {
    await context.setLocationState({ areServicesEnabled: false });
    await context.advanceTime(15 * MINUTE_MS);
    await context.setLocationState({ areServicesEnabled: true });
    await context.advanceTime(15 * MINUTE_MS);

    await context.moveUser(INSIDE_POSITION);

    expect(context.getNotifiedIds()).toEqual([PLACE.id]);
  });
});
