import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { geofencing } from './geofencing';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getTaskOptionsAsync: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('./playServices', () => ({ hasPlayServices: async () => false }));

const { Enter, Exit } = Location.GeofencingEventType;
const { Inside, Outside, Unknown } = Location.GeofencingRegionState;
const TASK_NAME = 'reminder-geofence';
const REGION = { identifier: 'place-1', latitude: 38.7, longitude: -9.1, radius: 200 };

beforeEach(() => jest.clearAllMocks());

async function collectEvents(taskBody) {
  const events = [];
  geofencing.defineTask(async (event) => void events.push(event));
  const [, executeTask] = TaskManager.defineTask.mock.calls.find(([name]) => name === TASK_NAME);
  await executeTask(taskBody);
  return events;
}

test.each([
  ['enter', Enter, Inside],
  ['exit', Exit, Outside],
])('the task forwards an %s event with its region', async (type, eventType, state) => {
  const data = { eventType, region: { ...REGION, state } };

  expect(await collectEvents({ data, error: null })).toMatchObject([{ type, region: REGION }]);
});

test('an exit with an unknown region state is not forwarded', async () => {
  const data = { eventType: Exit, region: { ...REGION, state: Unknown } };

  expect(await collectEvents({ data, error: null })).toEqual([]);
});

test('the task forwards an error, which has no data', async () => {
  const error = { code: 1000, message: 'Geofencing not available.' };

  expect(await collectEvents({ data: null, error })).toEqual([{ type: 'error' }]);
});

test('only Android needs Play services', async () => {
  expect(await geofencing.isSupported()).toBe(Platform.OS === 'ios');
});

test('hasBackgroundPermission reads the permission without a prompt', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await geofencing.hasBackgroundPermission()).toBe(false);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requestBackgroundPermission prompts', async () => {
  await geofencing.requestBackgroundPermission();

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('registerRegions starts the geofence task', async () => {
  await geofencing.registerRegions([REGION]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(TASK_NAME, [REGION]);
});

test.each([
  ['a registered task', { regions: [REGION] }, [REGION]],
  ['an unregistered task', null, []],
])('getRegions reads the options of %s', async (_, options, expectedRegions) => {
  TaskManager.getTaskOptionsAsync.mockResolvedValue(options);

  expect(await geofencing.getRegions()).toEqual(expectedRegions);
});

test('unregisterRegions uses the task manager, which needs no permission', async () => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);

  await geofencing.unregisterRegions();

  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(TASK_NAME);
});

test('unregisterRegions skips an unregistered task', async () => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(false);

  await geofencing.unregisterRegions();

  expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});
