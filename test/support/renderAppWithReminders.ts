import { grantReminderPermissions, OUTSIDE_POSITION } from './reminderContext';
import { createTestDevice, renderApp } from './renderApp';
import { performAction } from './userActions';

/** Launches the app at `OUTSIDE_POSITION`, with reminders on and every permission granted. */
export async function renderAppWithReminders(
  places,
  { device = createTestDevice(), settings = {} } = {},
) {
  grantReminderPermissions(device);
  device.location.state.setState({ position: OUTSIDE_POSITION });
  const app = await renderApp({
    device,
    places,
    settings: { ...settings, remindersEnabled: true },
  });
  return {
    ...app,
    moveUser: (position) => performAction(() => device.location.state.setState({ position })),
  };
}
