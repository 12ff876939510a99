import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPlace, LISBON } from '../../../test/support/factories';
import { pauseDatabase } from '../../../test/support/pauseDatabase';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  navigateTo,
  openPlace,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';

const place = createPlace({
  name: 'Viewpoint',
  address: 'Calçada da Graça',
  note: 'Hours: https://example.org/hours.',
  visited: true,
  visitedAt: '2027-01-03T12:00:00.000Z',
  ...LISBON,
});

let device;
let services;

beforeEach(async () => {
  ({ device, services } = await renderApp({ places: [place] }));
  await openPlace('Viewpoint');
});

test('the visit date is shown in the phone’s locale', () => {
  expect(screen.getByText(/^Visited [34] January 2027$/)).toBeOnTheScreen();
});

test('Undo after Unmark restores the original visit date', async () => {
  await pressButton('Unmark');

  await pressButton('Undo');

  expect(await device.sqlite.selectRows('SELECT visitedAt FROM places')).toEqual([
    { visitedAt: place.visitedAt },
  ]);
});

test('Open in maps uses the platform’s URL scheme', async () => {
  await pressButton('Open in maps');

  const expectedPrefix = Platform.select({ ios: /^maps:\/\//, android: /^geo:/ });
  expect(device.linking.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedPrefix));
});

test('a phone without a maps app gets an explanation', async () => {
  device.linking.openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressButton('Open in maps');

  expect(screen.getByText('Couldn’t open a maps app')).toBeOnTheScreen();
});

test('the address can be copied', async () => {
  await pressButton(/^Copy address/);

  expect(device.textSharing.copyText).toHaveBeenCalledWith('Calçada da Graça');
});

test('the place can be shared as text', async () => {
  await pressButton('Share');

  expect(device.textSharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/^Viewpoint\n/));
});

test('a web link in the note opens', async () => {
  await pressControl('link', 'https://example.org/hours');

  expect(device.linking.openUrl).toHaveBeenCalledWith('https://example.org/hours');
});

test('saving an edit returns to the updated detail', async () => {
  await pressButton('Edit');
  await enterText('Name', 'Sunset Viewpoint');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Sunset Viewpoint' })).toBeOnTheScreen();
});

test('deleting the place returns to the list', async () => {
  await pressButton('Delete place');

  await pressButton('Delete');

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('an unknown id shows the not-found state', async () => {
  await navigateTo('PlaceDetail', { placeId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'Place not found' })).toBeOnTheScreen();
});

test('a slow deletion does not close a screen that was opened meanwhile', async () => {
  const resumeDatabase = pauseDatabase(services.database);
  await pressButton('Delete place');
  await pressButton('Delete');
  await navigateTo('PlaceForm');

  await resumeDatabase();

  expect(screen.getByRole('heading', { name: 'Add place' })).toBeOnTheScreen();
});

test('a slow save of a closed form does not reopen the place', async () => {
  const resumeDatabase = pauseDatabase(services.database);
  await pressButton('Edit');
  await pressButton('Save');
  await pressButton('Cancel');
  await pressButton('Back');

  await resumeDatabase();

  expect(screen.getByRole('tab', { name: 'Places' })).toBeSelected();
});
