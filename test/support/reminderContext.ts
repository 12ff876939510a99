import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeGeofencing } from '../../dev/fakes/fakeGeofencing';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createFakeRetryTask } from '../../dev/fakes/fakeRetryTask';
import { createPositionService } from '../../src/services/positionService';
import { createReminderService } from '../../src/services/reminders/reminderService';
import { createPlace, LISBON, offsetNorth } from './factories';
import { createTestContext } from './testContext';
import { createTestSqlite } from './testSqlite';

/** Positions relative to the radius of the default `createReminderPlace()`. */
export const INSIDE_POSITION = offsetNorth(LISBON, -100);
export const OUTSIDE_POSITION = offsetNorth(LISBON, -2000);

export function createReminderPlace(overrides = {}) {
  return createPlace({ ...LISBON, remind: true, remindRadiusM: 200, ...overrides });
}

/** Returns `count` reminders north of `origin`, nearest first. */
export function createReminderLine(count, { origin = LISBON, spacingM = 1000 } = {}) {
  return Array.from({ length: count }, (_, index) =>
    createReminderPlace(offsetNorth(origin, (index + 1) * spacingM)),
  );
}

export function grantReminderPermissions({ location, geofencing, notifications }) {
  for (const { state } of [location, geofencing, notifications]) {
    state.setState({ permission: 'granted' });
  }
}

/** The state that outlives the app's process. */
function createDevice() {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  const location = createFakeLocation(clock);
  location.state.setState({ position: OUTSIDE_POSITION });
  return {
    clock,
    network,
    location,
    sqlite: createTestSqlite(),
    geofencing: createFakeGeofencing(location),
    notifications: createFakeNotifications(),
    retryTask: createFakeRetryTask(clock, network),
    locale: { languageTag: 'en-GB', unitSystem: 'metric' },
  };
}

/**
 * The reminder service as a background launch creates it: tasks defined, no UI, no `start()`. Pass
 * an earlier context's `device` to simulate a restart. Each action resolves after its effects.
 */
export function createReminderContext(device = createDevice()) {
  const context = createTestContext({ ...device, appState: createFakeAppState('background') });
  const positionService = createPositionService(context);
  const reminderService = createReminderService({ ...context, positionService });
  const statuses = [];
  reminderService.subscribeToStatus((status) => statuses.push(status));
  reminderService.defineTasks();

  async function runAction(action) {
    await action();
    await flushPromises();
  }

  return {
    ...context,
    device,
    positionService,
    reminderService,
    runAction,
    enableReminders: () => runAction(reminderService.enableReminders),
    saveRecords: (records) => runAction(() => context.saveRecords(records)),
    setLocationState: (changes) => runAction(() => device.location.state.setState(changes)),
    moveUser: (position) => runAction(() => device.location.state.setState({ position })),
    advanceTime: (durationMs) => runAction(() => device.clock.advanceTime(durationMs)),
    foregroundApp: () => runAction(() => context.appState.setStatus('active')),
    getStatus: () => statuses.at(-1),
    getNotifiedIds: () => device.notifications.state.getState().history.map(({ id }) => id),
    getRegionIds: () =>
      device.geofencing.state.getState().regions.map((region) => region.identifier),
    getRegistrationCount: () => device.geofencing.state.getState().registrationCount,
    isRetryRegistered: () => device.retryTask.state.getState().isRegistered,
  };
}

export async function createEnabledReminderContext(places) {
  const context = createReminderContext();
  await context.saveRecords(places);
  await context.enableReminders();
  return context;
}
