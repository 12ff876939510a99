import { useEffect, useState } from 'react';

import type { ExportFormat } from '../../domain/export/exportFormats';
import { showToast } from '../../hooks/toast';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../services/backup/exportService';
import type { Progress } from '../../services/backup/progress';

export type ExportTarget = ExportFormat | 'backup';

type ExportStep =
  | { name: 'preparing'; progress: Progress | null }
  | { name: 'ready'; result: ExportResult }
  | { name: 'failed'; error: unknown };

/** Prepares the file on mount. Unmounting cancels the work and releases the file. */
export function useExportFile(target: ExportTarget): ExportStep {
  const { exportService } = useServices();
  const [step, setStep] = useState<ExportStep>({ name: 'preparing', progress: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function updateStep(nextStep: ExportStep): void {
      if (!signal.aborted) setStep(nextStep);
    }
    function onProgress(progress: Progress): void {
      updateStep({ name: 'preparing', progress });
    }

    const pendingResult =
      target === 'backup'
        ? exportService.createBackup({ signal, onProgress })
        : exportService.exportPlaces(target);
    pendingResult.then(
      (result) => {
        updateStep({ name: 'ready', result });
        if (signal.aborted) result.file.release();
        else signal.addEventListener('abort', result.file.release);
      },
      (error) => {
        updateStep({ name: 'failed', error });
        // A notification tap also closes the sheet.
        if (signal.aborted && target === 'backup') showToast('Backup cancelled');
      },
    );
    return () => controller.abort();
  }, [exportService, target]);

  return step;
}
