import type { PickedDocument } from '../types/documents';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';

/** Returns a function that opens the restore review, which then owns the picked document. */
export function useOpenRestore(): (pickedDocument: PickedDocument) => void {
  const navigation = useAppNavigation();
  const openBackup = useAppStore('restore', (state) => state.openBackup);

  return (pickedDocument) => {
    void openBackup(pickedDocument);
    navigation.navigate('RestoreReview');
  };
}
