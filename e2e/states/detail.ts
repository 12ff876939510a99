import type { ScreenState } from '../support/screenStates';
import { getButton, getHeading, openPlace, pressButton } from '../support/userActions';

const LONG_NAME_PREFIXES = {
  german: 'Gemütliches Wirtshaus',
  'one-word': 'Taumata',
  japanese: '京都嵐山',
  arabic: 'سوق خان',
  emoji: '🍹',
};

export const states: ScreenState[] = [
  {
    name: 'sample',
    appOptions: { seed: 'sample' },
    setUp: (page) => openPlace(page, 'Miradouro da Graça'),
    getSubject: (page) => getHeading(page, 'Miradouro da Graça'),
  },
  ...Object.entries(LONG_NAME_PREFIXES).map(([name, namePrefix]): ScreenState => ({
    name,
    appOptions: { seed: 'long-names' },
    setUp: (page) => openPlace(page, namePrefix),
    getSubject: (page) => getHeading(page, new RegExp(`^${namePrefix}`)),
  })),
  {
    name: 'undo-toast',
    appOptions: { seed: 'long-names' },
    isTransient: true,
    async setUp(page) {
      await openPlace(page, 'Old Whaling Station');
      await pressButton(page, 'Unmark');
    },
    getSubject: (page) => getButton(page, 'Undo'),
  },
  {
    name: 'delete-dialog',
    appOptions: { seed: 'long-names' },
    async setUp(page) {
      await openPlace(page, LONG_NAME_PREFIXES.german);
      await pressButton(page, 'Delete place');
    },
    getSubject: (page) => getHeading(page, 'Delete this place?'),
  },
  {
    name: 'not-found',
    setUp: (page) =>
      page.evaluate(() =>
        window.someplace.navigationRef.navigate('PlaceDetail', { placeId: 'unknown' }),
      ),
    getSubject: (page) => getHeading(page, 'Place not found'),
  },
];
