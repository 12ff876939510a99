import { isBackupArchive } from '../domain/backup/readBackup';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';
import { useOpenRestore } from './useOpenRestore';
import { usePickDocument } from './usePickDocument';

/** Returns a function that asks for a file and opens its review. A backup opens as a restore. */
export function useStartImport(): () => void {
  const navigation = useAppNavigation();
  const openDocument = useAppStore('import', (state) => state.openDocument);
  const openRestore = useOpenRestore();

  return usePickDocument(async (document) => {
    if (await isBackupArchive(document)) {
      openRestore(document);
    } else {
      void openDocument(document);
      navigation.navigate('ImportReview');
    }
  });
}
