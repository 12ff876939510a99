import type { ScreenState } from '../support/screenStates';
import { getHeading } from '../support/userActions';

export const states: ScreenState[] = [
  {
    name: 'startup',
    setUp: (page) =>
      page.evaluate(() => {
        const error = new Error('database or disk is full');
        window.someplace.stores.startup.setState({ status: 'failed', error });
      }),
    getSubject: (page) => getHeading(page, 'Couldn’t open your places'),
  },
  {
    name: 'render',
    expectedConsolePattern: /TypeError/,
    // A null entry makes the Places screen throw while rendering.
    setUp: (page) =>
      page.evaluate(() => window.someplace.stores.places.setState({ entries: [null as never] })),
    getSubject: (page) => getHeading(page, 'Something went wrong'),
  },
];
