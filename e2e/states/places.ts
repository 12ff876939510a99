import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screenStates';
import { enterText, getAlert, getButton, getHeading, pressButton } from '../support/userActions';

async function sortByDistance(page: Page) {
  await pressButton(page, /^Sort/);
  await page.getByRole('radio', { name: 'Nearest' }).click();
}

export const states: ScreenState[] = [
  {
    name: 'empty',
    getSubject: (page) => getHeading(page, 'No places yet'),
  },
  {
    name: 'list',
    appOptions: { seed: 'sample' },
    maxPageCount: 5,
    getSubject: (page) => getButton(page, /^Arashiyama Bamboo Grove/),
  },
  {
    name: 'long-names',
    appOptions: { seed: 'long-names' },
    maxPageCount: 20,
    getSubject: (page) => getButton(page, /Rooftop sunset bar/),
  },
  {
    name: 'filtered',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.getByRole('checkbox', { name: 'Restaurant' }).click();
      await enterText(page, 'Search your places', 'laksa');
    },
    getSubject: (page) => getButton(page, /^Harbor Noodle Bar/),
  },
  {
    name: 'no-matches',
    appOptions: { seed: 'sample' },
    setUp: (page) => enterText(page, 'Search your places', 'igloo'),
    getSubject: (page) => getHeading(page, 'No matches'),
  },
  {
    name: 'sort-sheet',
    appOptions: { seed: 'sample' },
    setUp: (page) => pressButton(page, /^Sort/),
    restore: (page) => pressButton(page, /^Sort/),
    getSubject: (page) => getHeading(page, 'Sort places'),
  },
  {
    name: 'nearest',
    appOptions: { seed: 'sample' },
    setUp: sortByDistance,
    getSubject: (page) => getButton(page, 'Sort: Nearest'),
  },
  {
    name: 'location-denied-dialog',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.location.state.setState({ permission: 'denied' }),
      );
      await sortByDistance(page);
    },
    getSubject: (page) => getHeading(page, 'Location is off for Someplace'),
  },
  {
    name: 'error-toast',
    appOptions: { seed: 'sample' },
    isTransient: true,
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.location.state.setState({ areServicesEnabled: false }),
      );
      await sortByDistance(page);
    },
    getSubject: (page) => getAlert(page, 'Couldn’t find your location'),
  },
  {
    name: 'country-sheet',
    appOptions: { seed: 'long-names' },
    setUp: (page) => getHeading(page, 'Egypt, 1 place').click(),
    getSubject: (page) => getHeading(page, 'Jump to a country'),
  },
];
