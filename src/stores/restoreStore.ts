import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDefaultSelection, type RestoreSelection } from '../domain/backup/restorePlan';
import type { RestoreReview } from '../domain/backup/restoreReview';
import type { Progress } from '../services/backup/progress';
import type { RestoreResult, RestoreService } from '../services/backup/restoreService';
import { deleteTemporaryFile } from '../services/backup/temporaryFiles';
import type { PickedDocument } from '../types/documents';

export interface RestoreReviewStep {
  name: 'review';
  fileName: string;
  review: RestoreReview;
  selection: RestoreSelection;
  /** The reason why the previous attempt failed. */
  error?: unknown;
}

type RestoreStep =
  | { name: 'opening' }
  | { name: 'unreadable'; error: unknown }
  | RestoreReviewStep
  | { name: 'restoring'; progress: Progress | null }
  | { name: 'committing' }
  | { name: 'restored'; result: RestoreResult };

export interface RestoreState {
  /** Null while no backup is open. */
  step: RestoreStep | null;
  /** Takes over the deletion of `pickedDocument`. */
  openBackup(pickedDocument: PickedDocument): Promise<void>;
  changeSelection(changes: Partial<RestoreSelection>): void;
  startRestore(options?: { skipsDamagedPhotos: boolean }): Promise<void>;
  /** Returns to the review, unless the places are already being committed. */
  cancelRestore(): void;
  /** Cancels a running restore and deletes the picked document. */
  closeBackup(): void;
}

export function createRestoreStore({
  restoreService,
}: {
  restoreService: RestoreService;
}): StoreApi<RestoreState> {
  let openDocument: PickedDocument | null = null;
  let restoreController: AbortController | null = null;

  return createStore((set, get) => {
    /** Returns a setter that has no effect once the current document has been closed. */
    function createStepSetter(): (step: RestoreStep) => void {
      const expectedDocument = openDocument;
      return (step) => {
        if (openDocument === expectedDocument) set({ step });
      };
    }

    return {
      step: null,

      cancelRestore() {
        if (get().step?.name === 'restoring') restoreController?.abort();
      },

      async openBackup(pickedDocument) {
        get().closeBackup();
        openDocument = pickedDocument;
        const setStep = createStepSetter();
        setStep({ name: 'opening' });
        try {
          const review = await restoreService.reviewBackup(pickedDocument);
          const selection = getDefaultSelection(review.plan);
          setStep({ name: 'review', fileName: pickedDocument.name, review, selection });
        } catch (error) {
          setStep({ name: 'unreadable', error });
          await deleteTemporaryFile(pickedDocument);
        }
      },

      changeSelection(changes) {
        const { step } = get();
        if (step?.name !== 'review') return;
        set({ step: { ...step, selection: { ...step.selection, ...changes } } });
      },

      async startRestore(options) {
        const { step } = get();
        if (step?.name !== 'review') return;
        restoreController = new AbortController();
        const { signal } = restoreController;
        const setStep = createStepSetter();
        setStep({ name: 'restoring', progress: null });
        try {
          const result = await restoreService.restoreBackup(
            step.review.backup,
            { ...step.selection, ...options },
            {
              signal,
              onProgress: (progress) => setStep({ name: 'restoring', progress }),
              onCommitStart: () => setStep({ name: 'committing' }),
            },
          );
          setStep({ name: 'restored', result });
        } catch (error) {
          setStep({ ...step, error: signal.aborted ? undefined : error });
        }
      },

      closeBackup() {
        get().cancelRestore();
        if (openDocument) void deleteTemporaryFile(openDocument);
        openDocument = null;
        set({ step: null });
      },
    };
  });
}
