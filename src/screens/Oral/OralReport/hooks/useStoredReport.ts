import { useEffect, useState } from 'react';
import type { OralReport } from '../../../../domain/oral/report';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectPendingReports, selectReportHistory } from '../../../../store/oral/selectors';
import { readReport } from '../../../../store/oral/thunks';

type StoredReport = OralReport | 'loading' | 'pending' | 'missing';

/** Reads the report from storage, once the background download has put it there. */
export function useStoredReport(sittingId: string): StoredReport {
  const dispatch = useAppDispatch();
  const hasSittingId = (entry: { sittingId: string }): boolean => entry.sittingId === sittingId;
  const isStored = useAppSelector((state) => selectReportHistory(state).some(hasSittingId));
  const isPending = useAppSelector((state) => selectPendingReports(state).some(hasSittingId));
  const [result, setResult] = useState<{ sittingId: string; report?: OralReport } | null>(null);

  useEffect(() => {
    if (!isStored) return;
    dispatch(readReport(sittingId)).then(
      (report) => setResult({ sittingId, report }),
      () => setResult({ sittingId }),
    );
  }, [dispatch, isStored, sittingId]);

  if (!isStored) return isPending ? 'pending' : 'missing';
  return result?.sittingId === sittingId ? (result.report ?? 'missing') : 'loading';
}
