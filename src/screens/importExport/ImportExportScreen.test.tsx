import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createPlace, LISBON } from '../../../test/support/factories';
import { pauseDatabase } from '../../../test/support/pauseDatabase';
import { renderApp } from '../../../test/support/renderApp';
import {
  navigateTo,
  performAction,
  pressButton,
  selectTab,
} from '../../../test/support/userActions';

const PLACES = [createPlace({ name: 'Night Owl', ...LISBON }), createPlace()];

async function openScreen(places = PLACES) {
  const { device } = await renderApp({ places });
  await navigateTo('ImportExport');
  return device;
}

function readDeliveredText(sharing) {
  return strFromU8(sharing.state.getState().deliveredFile.readBytes());
}

test('Settings leads to the screen', async () => {
  await renderApp();

  await selectTab('Settings');
  await pressButton('Import and export');

  expect(screen.getByRole('button', { name: /^Restore a backup/ })).toBeOnTheScreen();
});

test.each([
  ['Back up, No places to back up yet', []],
  ['KML, No places to export yet', []],
  ['GPX, Needs a place with coordinates', [createPlace()]],
])('the row "%s" is disabled', async (name, places) => {
  await openScreen(places);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a GPX export says how many places it cannot hold', async () => {
  await openScreen();

  await pressButton(/^GPX/);

  expect(screen.getByRole('alert', { name: '1 place left out' })).toBeOnTheScreen();
});

test('the receiving app can read a shared file after the sheet has closed', async () => {
  const { sharing } = await openScreen();
  await pressButton(/^KML/);

  await pressButton('Share');
  await pressButton('Close');

  expect(readDeliveredText(sharing)).toContain('<name>Night Owl</name>');
});

test('saving a backup is confirmed', async () => {
  await openScreen();
  await pressButton(/^Back up/);

  await pressButton('Save to folder');

  expect(screen.getByText('File saved')).toBeOnTheScreen();
});

test.each(['Save to folder', 'Close'])('%s deletes the temporary file', async (buttonName) => {
  const { sharing } = await openScreen();
  await pressButton(/^Back up/);

  await pressButton(buttonName);

  expect(sharing.files.size).toBe(0);
});

test('cancelling the directory picker keeps the file available', async () => {
  const { sharing } = await openScreen();
  sharing.state.setState({ cancelsDirectoryPicker: true });
  await pressButton(/^Back up/);

  await pressButton('Save to folder');

  expect(screen.getByRole('button', { name: 'Save to folder' })).toBeEnabled();
});

test('a failed save is shown', async () => {
  const { sharing } = await openScreen();
  await pressButton(/^Back up/);
  sharing.files.clear();

  await pressButton('Save to folder');

  expect(screen.getByRole('alert', { name: 'Couldn’t save the file' })).toBeOnTheScreen();
});

test('a file that is finished after Cancel is deleted', async () => {
  const { sharing, sqlite } = await openScreen();
  const createFile = jest.spyOn(sharing, 'createFile');
  let resumeQuery;
  sqlite.beforeStatement = () => new Promise((resolve) => (resumeQuery = resolve));
  await pressButton(/^KML/);

  await pressButton('Cancel');
  await performAction(() => resumeQuery());

  expect(createFile).toHaveBeenCalled();
  expect(sharing.files.size).toBe(0);
});

test('a backup that a notification tap interrupts says so', async () => {
  const { device, services } = await renderApp({ places: PLACES });
  await navigateTo('ImportExport');
  const resumeDatabase = pauseDatabase(services.database);
  await pressButton(/^Back up/);

  await performAction(() => device.notifications.tapNotification(PLACES[0].id));
  await resumeDatabase();

  expect(screen.getByText('Backup cancelled')).toBeOnTheScreen();
});

describe('with a full disk', () => {
  beforeEach(async () => {
    const { sharing } = await openScreen();
    jest.spyOn(sharing, 'createFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(/^Back up/);
  });

  test('the sheet names the cause', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('Try again makes the file', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });
});

test('a double tap on Restore opens one picker', async () => {
  const { documentPicker } = await openScreen();
  const pickDocument = jest.spyOn(documentPicker, 'pickDocument');
  const row = screen.getByRole('button', { name: /^Restore a backup/ });

  await performAction(() => [fireEvent.press(row), fireEvent.press(row)]);

  expect(pickDocument).toHaveBeenCalledTimes(1);
});

test('a picker error is shown', async () => {
  const { documentPicker } = await openScreen();
  jest.spyOn(documentPicker, 'pickDocument').mockRejectedValue(new Error('Provider is offline'));

  await pressButton(/^Restore a backup/);

  expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
});
