import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './userActions';

// Images are encoded for real, which takes longer than the default timeout on a busy machine.
const WAIT_OPTIONS = { timeout: 20_000 };

/** Chooses `bytes` from the library, or cancels without them, and waits for the result. */
export async function pickImage(device, bytes?: Uint8Array) {
  if (bytes) device.photoPicker.queueImage(bytes);
  await pressButton('Choose from library');
  await waitFor(() => expect(screen.queryAllByText('Adding photo…').length).toBe(0), WAIT_OPTIONS);
}

/** Waits until the image labelled `label` has a source, and returns its URI. */
export function findImageUri(label: string) {
  return waitFor(() => screen.getByLabelText(label).props.source[0].uri, WAIT_OPTIONS);
}

/** Saves the form, returns to the list and waits for the place's thumbnail. */
export async function saveAndFindThumbnailUri(placeName: string) {
  await pressButton('Save');
  await pressButton('Back');
  return findImageUri(`Thumbnail of ${placeName}`);
}
