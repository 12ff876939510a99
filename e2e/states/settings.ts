import type { ScreenState } from '../support/screenStates';
import { getHeading, pressButton, selectTab } from '../support/userActions';

export const states: ScreenState[] = [
  {
    name: 'main',
    setUp: (page) => selectTab(page, 'Settings'),
    getSubject: (page) => page.getByRole('slider', { name: 'Text size' }),
  },
  {
    name: 'about',
    async setUp(page) {
      await selectTab(page, 'Settings');
      await pressButton(page, /^About/);
    },
    getSubject: (page) => getHeading(page, 'Credits'),
  },
];
