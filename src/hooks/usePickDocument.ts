import { useRef } from 'react';

import type { PickedDocument } from '../types/documents';
import { reportFailure } from './toast';
import { useServices } from './useServices';

/** Returns a function that opens the file picker. `onPick` takes over deleting the document. */
export function usePickDocument(
  onPick: (pickedDocument: PickedDocument) => void | Promise<void>,
): () => Promise<void> {
  const { documentPicker } = useServices();
  const isPickingRef = useRef(false);

  async function pickDocument(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument) await onPick(pickedDocument);
  }

  return async () => {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    await reportFailure('Couldn’t open that file', pickDocument());
    isPickingRef.current = false;
  };
}
