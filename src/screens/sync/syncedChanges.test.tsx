import { screen } from '@testing-library/react-native';

import { SYNC_LOGIN } from '../../../dev/syncLogin';
import { LISBON } from '../../../test/support/factories';
import { getPinLabels } from '../../../test/support/map';
import { grantReminderPermissions } from '../../../test/support/reminderContext';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  openPlace,
  performAction,
  pressButton,
  selectTab,
} from '../../../test/support/userActions';
import { createSyncFixture } from '../../../test/support/webdav/syncFixture';

async function renderDetailOfSyncedPlace(appOptions = {}) {
  const { server, tablet } = await createSyncFixture();
  const place = await tablet.addPlace('Night Owl');
  await tablet.syncNow();
  const { syncService, placeRepository } = (await renderApp(appOptions)).services;
  await performAction(() => syncService.connect({ url: server.url, ...SYNC_LOGIN }));
  await performAction(syncService.syncNow);
  await openPlace('Night Owl');

  return {
    getPlace: () => placeRepository.getPlace(place.id),
    async syncRemoteDeletion() {
      await tablet.placeService.deletePlaces([place.id]);
      await tablet.syncNow();
      await performAction(syncService.syncNow);
    },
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

test('a synced location reaches the open map', async () => {
  const { syncRemoteEdit } = await renderDetailOfSyncedPlace();
  await pressButton('Back');
  await selectTab('Map');

  await syncRemoteEdit(LISBON);

  expect(getPinLabels()).toEqual(['Night Owl (attraction)']);
});

test('a synced reminder is registered as a geofence', async () => {
  const device = createTestDevice();
  grantReminderPermissions(device);
  const settings = { remindersEnabled: true };
  const { syncRemoteEdit } = await renderDetailOfSyncedPlace({ device, settings });

  await syncRemoteEdit({ ...LISBON, remind: true });

  expect(await device.geofencing.getRegions()).toMatchObject([{ latitude: LISBON.lat }]);
});

test('saving an open form keeps a synced edit of another field', async () => {
  const { syncRemoteEdit, getPlace } = await renderDetailOfSyncedPlace();
  await pressButton(/^Edit/);
  await enterText('Name', 'Early Bird');
  await syncRemoteEdit({ note: 'Closed on Mondays' });

  await pressButton('Save');

  expect(await getPlace()).toMatchObject({ name: 'Early Bird', note: 'Closed on Mondays' });
});

test('an open form reports a synced deletion', async () => {
  const { syncRemoteDeletion } = await renderDetailOfSyncedPlace();
  await pressButton(/^Edit/);

  await syncRemoteDeletion();

  expect(screen.getByText('Save to bring it back.')).toBeOnTheScreen();
});
