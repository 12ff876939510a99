import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { createPhoto, createPlace } from '../../../test/support/factories';
import { lockApp, queryLockScreen, unlockApp } from '../../../test/support/lockActions';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  navigateTo,
  openPlace,
  performAction,
  pressButton,
} from '../../../test/support/userActions';
import { showToast } from '../../hooks/toast';

const PLACE = createPlace();
const PHOTO_PARAMS = { photoId: createPhoto().id, title: PLACE.name };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderWithLock(device = createTestDevice()) {
  return renderApp({ device, places: [PLACE], settings: { lockEnabled: true } });
}

/** Returns the texts and labels that a screen reader can reach. */
function getAccessibleTexts() {
  const texts = screen.queryAllByText(/./).map((element) => element.props.children);
  const labels = screen.queryAllByLabelText(/./).map(({ props }) => props.accessibilityLabel);
  return [...new Set([...texts, ...labels])];
}

async function openDeleteDialog() {
  await openPlace(PLACE.name);
  await pressButton('Delete place');
}

function openForm() {
  return navigateTo('PlaceForm', { placeId: PLACE.id });
}

async function openCountrySheet() {
  await openForm();
  await pressButton(/^Country/);
}

describe('before the phone has reported its biometrics', () => {
  test('neither the content nor the Lock screen shows', async () => {
    const device = createTestDevice();
    device.biometrics.getCapabilities = () => new Promise(() => undefined);

    await renderWithLock(device);

    expect(screen.getByText(PLACE.name, INCLUDE_HIDDEN)).not.toBeVisible();
    expect(queryLockScreen()).toBeNull();
  });
});

describe('while locked', () => {
  test.each([
    ['a dialog', openDeleteDialog],
    ['a sheet', openCountrySheet],
    ['a toast', () => performAction(() => showToast(`${PLACE.name} saved`))],
    ['the photo viewer', () => navigateTo('PhotoViewer', PHOTO_PARAMS)],
  ])('a screen reader reaches only the Lock screen above %s', async (_, openContent) => {
    const { device } = await renderWithLock();
    await openContent();

    await lockApp(device);

    expect(getAccessibleTexts()).toEqual([
      'Someplace is locked',
      'That didn’t work.\nTry again, or use your passcode.',
      'Retry',
    ]);
  });

  test('a toast is not announced', async () => {
    const { device } = await renderWithLock();
    await lockApp(device);

    await performAction(() => showToast('Kissa Madoka restored'));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      expect.stringContaining('Kissa Madoka'),
    );
  });

  test('a button beneath the lock ignores a press', async () => {
    const { device } = await renderWithLock();
    await openDeleteDialog();
    const deleteButton = screen.getByRole('button', { name: 'Delete' });
    await lockApp(device);

    await performAction(() => fireEvent.press(deleteButton));
    await unlockApp(device);

    expect(screen.getByText('Delete this place?')).toBeOnTheScreen();
  });

  test('the keyboard closes', async () => {
    const { device } = await renderWithLock();
    await openForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await lockApp(device);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a control beneath the lock cannot take the focus', async () => {
    const { device } = await renderWithLock();
    const content = screen.getByRole('heading', { name: 'Places' });
    await lockApp(device);
    const target = { blur: jest.fn() };

    fireEvent(content, 'focus', { target });

    expect(target.blur).toHaveBeenCalled();
  });

  test('the back button does not navigate', async () => {
    const { device } = await renderWithLock();
    await openPlace(PLACE.name);
    await lockApp(device);

    await performAction(device.backButton.pressBack);
    await unlockApp(device);

    expect(screen.getByRole('button', { name: 'Mark visited' })).toBeVisible();
  });

  test('the back button does not close a dialog that opened beneath the lock', async () => {
    const { device, stores } = await renderWithLock();
    await lockApp(device);
    const confirmation = { title: 'Open settings?', message: '', confirmLabel: 'Open' };
    await performAction(() => void stores.overlay.getState().requestConfirmation(confirmation));

    await performAction(device.backButton.pressBack);
    await unlockApp(device);

    expect(screen.getByText(confirmation.title)).toBeOnTheScreen();
  });
});

test('a half-filled form survives the lock', async () => {
  const { device } = await renderWithLock();
  await openForm();
  await enterText('Note', 'try the laksa');

  await lockApp(device);
  await unlockApp(device);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('try the laksa');
});

describe('app-switcher cover', () => {
  const queryCover = () => screen.queryByRole('img', { name: 'Someplace is hidden' });

  test.each(['inactive', 'background'])('shows while the app is %s', async (status) => {
    const { device } = await renderWithLock();

    await performAction(() => device.appState.setStatus(status));

    expect(queryCover()).toBeVisible();
  });

  test('is removed when the app returns', async () => {
    const { device } = await renderWithLock();
    await performAction(() => device.appState.setStatus('background'));

    await performAction(() => device.appState.setStatus('active'));

    expect(queryCover()).toBeNull();
  });

  test('does not show when the lock is off', async () => {
    const { device } = await renderApp();

    await performAction(() => device.appState.setStatus('background'));

    expect(queryCover()).toBeNull();
  });
});
