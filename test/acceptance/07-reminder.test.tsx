import { HOUR_MS } from '../../src/constants/time';
import { offsetNorth } from '../support/factories';
import { createReminderPlace } from '../support/reminderContext';
import { renderAppWithReminders } from '../support/renderAppWithReminders';
import { performAction } from '../support/userActions';

const PLACE = createReminderPlace({ name: 'Night Owl', category: 'bar', remindRadiusM: 200 });

let device;
let moveUser;

beforeEach(async () => {
  ({ device, moveUser } = await renderAppWithReminders([PLACE]));
});

test('no notification fires 300 m from a place with a 200 m reminder', async () => {
  await moveUser(offsetNorth(PLACE, 300));

  expect(device.notifications.state.getState().history).toEqual([]);
});

test('one notification fires 100 m from it', async () => {
  await moveUser(offsetNorth(PLACE, 100));

  expect(device.notifications.state.getState().history).toMatchObject([
    { title: 'Night Owl is nearby', body: 'Bar · Within 200 m' },
  ]);
});

test('a second entry within 24 h fires none', async () => {
  await moveUser(offsetNorth(PLACE, 100));
  await moveUser(offsetNorth(PLACE, 2000));
  await performAction(() => device.clock.advanceTime(23 * HOUR_MS));

  await moveUser(offsetNorth(PLACE, 100));

  expect(device.notifications.state.getState().history).toHaveLength(1);
});
