import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Category } from '../constants/categories';
import type { ImportReview } from '../domain/import/importReview';
import type { ImportService } from '../services/importService';
import type { PickedDocument } from '../types/documents';

export interface ImportReviewStep {
  name: 'review';
  review: ImportReview;
  /** From 0 to 1, while the places are being written. */
  progress?: number;
  /** The reason why the previous attempt failed. */
  error?: unknown;
}

type ImportStep =
  | { name: 'reading' }
  | { name: 'unreadable'; error: unknown }
  | ImportReviewStep
  | { name: 'imported'; placeIds: string[] };

export interface ImportState {
  fileName: string;
  /** Null when no import is open. */
  step: ImportStep | null;
  openDocument(document: PickedDocument): Promise<void>;
  confirmImport(fallbackCategory: Category): Promise<void>;
  /** Releases the parsed file. A write that has started still completes. */
  closeImport(): void;
}

export function createImportStore({
  importService,
}: {
  importService: ImportService;
}): StoreApi<ImportState> {
  return createStore((set, get) => {
    let sessionId = 0;

    /** Returns a setter that has no effect once this import is closed or replaced by another. */
    function createStepSetter(): (step: ImportStep) => void {
      const initialSessionId = sessionId;
      return (step) => {
        if (sessionId === initialSessionId) set({ step });
      };
    }

    return {
      fileName: '',
      step: null,

      async openDocument(document) {
        sessionId += 1;
        const setStep = createStepSetter();
        set({ fileName: document.name, step: { name: 'reading' } });
        try {
          setStep({ name: 'review', review: await importService.reviewDocument(document) });
        } catch (error) {
          setStep({ name: 'unreadable', error });
        }
      },

      async confirmImport(fallbackCategory) {
        const { step } = get();
        if (step?.name !== 'review' || step.progress !== undefined) return;
        const { review } = step;
        const setStep = createStepSetter();
        const setProgress = (progress: number): void =>
          setStep({ name: 'review', review, progress });
        setProgress(0);
        try {
          const places = await importService.importPlaces(
            review.newPlaces,
            fallbackCategory,
            setProgress,
          );
          setStep({ name: 'imported', placeIds: places.map((place) => place.id) });
        } catch (error) {
          setStep({ name: 'review', review, error });
        }
      },

      closeImport() {
        sessionId += 1;
        set({ step: null });
      },
    };
  });
}
