import { MAX_REGION_COUNT } from '../../src/domain/geofence';
import { createPlace, LISBON } from '../../test/support/factories';
import { editPlace } from '../support/formActions';
import { enableReminders, openReminderSetup } from '../support/reminderActions';
import type { ScreenState } from '../support/screenStates';
import {
  getAlert,
  getButton,
  getHeading,
  openPlace,
  pressButton,
  selectTab,
} from '../support/userActions';

const PLACES_ABOVE_REGION_LIMIT = Array.from({ length: MAX_REGION_COUNT + 1 }, () =>
  createPlace({ ...LISBON, countryCode: 'PT', remind: true }),
);

export const states: ScreenState[] = [
  {
    name: 'setup',
    setUp: openReminderSetup,
    getSubject: (page) => getHeading(page, 'Turn on nearby reminders?'),
  },
  {
    name: 'blocked',
    async setUp(page) {
      await page.evaluate(() => {
        const { geofencing, notifications } = window.someplace.fakes;
        geofencing.state.setState({ promptAnswer: 'denied' });
        notifications.state.setState({ promptAnswer: 'denied' });
      });
      await enableReminders(page);
    },
    getSubject: (page) => getAlert(page, 'Reminders need background location'),
  },
  {
    name: 'unsupported',
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.location.state.setState({ hasPlayServices: false }),
      );
      await enableReminders(page);
    },
    getSubject: (page) => getAlert(page, 'Reminders need Google Play services'),
  },
  {
    name: 'list',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await enableReminders(page);
      await pressButton(page, 'Places with a reminder');
      await page.evaluate(async () => {
        const { geofencing, notifications } = window.someplace.fakes;
        const [region] = await geofencing.getRegions();
        await geofencing.deliverEvent({ type: 'enter', region });
        await notifications.dismissNotification(region.identifier);
      });
    },
    getSubject: (page) => getHeading(page, 'Nearest first'),
  },
  {
    name: 'awaiting-position',
    async setUp(page) {
      await page.evaluate(async (places) => {
        const { fakes, services } = window.someplace;
        fakes.location.getCurrentPosition = () => Promise.reject(new Error('No position'));
        await services.placeRepository.writeRecords('local', async () => places);
      }, PLACES_ABOVE_REGION_LIMIT);
      await enableReminders(page);
      await pressButton(page, 'Places with a reminder');
    },
    getSubject: (page) => getButton(page, 'Show nearest first'),
  },
  {
    name: 'empty',
    async setUp(page) {
      await selectTab(page, 'Settings');
      await pressButton(page, 'Places with a reminder');
    },
    getSubject: (page) => getHeading(page, 'No reminders yet'),
  },
  {
    name: 'form',
    appOptions: { seed: 'sample' },
    setUp: (page) => editPlace(page, 'Taberna do Rio'),
    getSubject: (page) => page.getByRole('slider', { name: 'Reminder radius' }),
  },
  {
    name: 'detail',
    appOptions: { seed: 'sample' },
    setUp: (page) => openPlace(page, 'Taberna do Rio'),
    getSubject: (page) => getAlert(page, 'Nearby reminders are off'),
  },
];
