import { enableLock, lockApp } from '../support/lockActions';
import type { ScreenState } from '../support/screenStates';
import { getHeading, pressButton, selectTab } from '../support/userActions';

export const states: ScreenState[] = [
  {
    name: 'failed',
    async setUp(page) {
      await enableLock(page);
      await lockApp(page);
    },
    getSubject: (page) => getHeading(page, 'Someplace is locked'),
  },
  {
    name: 'not-enrolled',
    async setUp(page) {
      await page.evaluate(() => {
        const { appState, biometrics } = window.someplace.fakes;
        biometrics.state.setState({ enrollment: 'notEnrolled', methods: ['fingerprint', 'face'] });
        appState.setStatus('active');
      });
      await selectTab(page, 'Settings');
    },
    getSubject: (page) => page.getByRole('switch', { name: 'App lock', disabled: true }),
  },
  {
    name: 'privacy',
    async setUp(page) {
      await selectTab(page, 'Settings');
      await pressButton(page, 'About');
      await pressButton(page, /^Privacy/);
    },
    getSubject: (page) => getHeading(page, 'Privacy'),
  },
];
