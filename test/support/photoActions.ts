import { screen, waitFor } from '@testing-library/react-native';

import { flushPromises, pressButton } from './userActions';

// Images are encoded for real, which takes longer than the default timeout on a busy machine.
const ENCODING_TIMEOUT_MS = 20_000;

/** Retries `check` until it passes, then runs the effects of the renders that it waited for. */
export async function waitForEncoding(check) {
  const result = await waitFor(check, { timeout: ENCODING_TIMEOUT_MS });
  await flushPromises();
  return result;
}

/** Chooses `bytes` from the library, or cancels without them, and waits for the result. */
export async function pickImage(device, bytes?: Uint8Array) {
  if (bytes) device.photoPicker.queueImage(bytes);
  await pressButton('Choose from library');
  await waitForEncoding(() => expect(screen.queryAllByText('Adding photo…').length).toBe(0));
}

/** Waits until the image labelled `label` has a source, and returns its URI. */
export function findImageUri(label: string) {
  return waitForEncoding(() => screen.getByLabelText(label).props.source[0].uri);
}

/** Saves the form, returns to the list and waits for the place's thumbnail. */
export async function saveAndFindThumbnailUri(placeName: string) {
  await pressButton('Save');
  await pressButton('Back');
  return findImageUri(`Thumbnail of ${placeName}`);
}
