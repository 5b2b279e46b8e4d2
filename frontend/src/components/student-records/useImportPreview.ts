import type { ColumnChoice, ImportReport } from '@reencuentro/contracts/student-records';
import { useEffect, useState } from 'react';

import type { PickedMedia } from '@/services/types';
import { uploadRecordFile } from '@/store/student-records';

interface PreviewResult {
  /** The choice that `report` or `error` answers. */
  choice?: ColumnChoice;
  report?: ImportReport;
  error?: unknown;
}

/** A dry run of `file`, repeated whenever the column choice changes. */
export function useImportPreview(file: PickedMedia) {
  const [choice, setChoice] = useState<ColumnChoice>({});
  const [result, setResult] = useState<PreviewResult>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const storeResult = (outcome: PreviewResult) =>
      signal.aborted || setResult({ choice, ...outcome });
    uploadRecordFile(file, { ...choice, dryRun: true }, signal).then(
      (report) => storeResult({ report }),
      (error: unknown) => storeResult({ error }),
    );
    return () => controller.abort();
  }, [file, choice]);

  return { ...result, choice, setChoice, isLoading: result.choice !== choice };
}
