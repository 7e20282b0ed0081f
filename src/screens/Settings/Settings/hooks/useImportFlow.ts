import { useState } from 'react';
import type { ParsedExport } from '../../../../domain/progress/parseProgressExport';
import type { ProgressExport } from '../../../../domain/progress/progressExport';
import { useAppDispatch } from '../../../../store/hooks';
import { importProgress, pickProgressFile } from '../../../../store/userData/importProgress';

export type ImportResult = ParsedExport | { status: 'imported' };

export interface ImportFlow {
  /** What the dialog shows, or null when it is closed. */
  result: ImportResult | null;
  isBusy: boolean;
  pickFile: () => void;
  confirmImport: (progress: ProgressExport) => void;
  dismissResult: () => void;
}

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ImportResult | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runStep(step: Promise<ImportResult | null>): Promise<void> {
    setIsBusy(true);
    setResult(await step);
    setIsBusy(false);
  }

  return {
    result,
    isBusy,
    pickFile: () => void runStep(dispatch(pickProgressFile())),
    confirmImport: (progress) =>
      void runStep(
        dispatch(importProgress(progress)).then(
          () => ({ status: 'imported' }),
          () => ({ status: 'refused', cause: 'writeFailed' }),
        ),
      ),
    dismissResult() {
      if (!isBusy) setResult(null);
    },
  };
}
