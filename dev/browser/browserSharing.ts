import type { Clock } from '../../src/types/system';
import { createFakeSharing, type DeliveredFile, type FakeSharing } from '../fakes/fakeSharing';

function downloadFile({ name, mimeType, readBytes }: DeliveredFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([readBytes()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads each file that the app shares or saves. */
export function createBrowserSharing(clock: Clock): FakeSharing {
  const sharing = createFakeSharing(clock);
  sharing.state.subscribe(({ deliveredFile }, previousState) => {
    if (deliveredFile && deliveredFile !== previousState.deliveredFile) downloadFile(deliveredFile);
  });
  return sharing;
}
