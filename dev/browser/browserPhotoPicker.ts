import * as keyValue from 'idb-keyval';

import { photoPicker } from '../../src/adapters/photoPicker';
import { createFakePhotoPicker, type FakePhotoPicker } from '../fakes/fakePhotoPicker';

const PENDING_IMAGE_KEY = 'pendingImage';

async function reloadWithPendingImage(uri: string): Promise<void> {
  const response = await fetch(uri);
  await keyValue.set(PENDING_IMAGE_KEY, await response.arrayBuffer());
  window.location.reload();
}

/** The real picker behind fake permissions. A page reload stands in for a destroyed app. */
export function createBrowserPhotoPicker(): FakePhotoPicker {
  const fakePicker = createFakePhotoPicker(photoPicker.pickImage);
  fakePicker.state.subscribe(({ pendingUri }) => {
    if (pendingUri !== null) void reloadWithPendingImage(pendingUri);
  });

  return {
    ...fakePicker,
    async consumePendingImage() {
      const content = await keyValue.get<ArrayBuffer>(PENDING_IMAGE_KEY);
      await keyValue.del(PENDING_IMAGE_KEY);
      return content ? URL.createObjectURL(new Blob([content])) : null;
    },
  };
}
