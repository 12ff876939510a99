import { screen } from '@testing-library/react-native';

import { SYNC_LOGIN } from '../../../dev/syncLogin';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  openPlace,
  performAction,
  pressButton,
} from '../../../test/support/userActions';
import { createSyncFixture } from '../../../test/support/webdav/syncFixture';

async function renderDetailOfSyncedPlace() {
  const { server, tablet } = await createSyncFixture();
  const place = await tablet.addPlace('Night Owl');
  await tablet.syncNow();
  const { syncService, placeRepository } = (await renderApp()).services;
  await performAction(() => syncService.connect({ url: server.url, ...SYNC_LOGIN }));
  await performAction(syncService.syncNow);
  await openPlace('Night Owl');

  return {
    getPlace: () => placeRepository.getPlace(place.id),
    async syncRemoteEdit(changes) {
      await tablet.placeService.updatePlace(place.id, changes);
      await tablet.syncNow();
      await performAction(syncService.syncNow);
    },
  };
}

test('a synced edit reaches the open detail screen', async () => {
  const { syncRemoteEdit } = await renderDetailOfSyncedPlace();

  await syncRemoteEdit({ note: 'Closed on Mondays' });

  expect(screen.getByText('Closed on Mondays')).toBeOnTheScreen();
});

test('saving an open form keeps a synced edit of another field', async () => {
  const { syncRemoteEdit, getPlace } = await renderDetailOfSyncedPlace();
  await pressButton(/^Edit/);
  await enterText('Name', 'Early Bird');
  await syncRemoteEdit({ note: 'Closed on Mondays' });

  await pressButton('Save');

  expect(await getPlace()).toMatchObject({ name: 'Early Bird', note: 'Closed on Mondays' });
});
