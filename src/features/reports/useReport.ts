import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { Repository } from '@/services/repository';
import { useRuntime } from '@/store/hooks';
import { reportFatalReadError } from '@/store/readFailures';

interface ReportState<Report> {
  /** The latest result. It stays in place while the next one loads. */
  report: Report | null;
  hasFailed: boolean;
}

/**
 * Reads a report when its screen gains focus, when `request` changes and when entries or goals
 * change. An unfocused screen reads nothing. Both arguments must be stable between renders.
 */
export function useReport<Request, Report>(
  readReport: (repository: Repository, request: Request) => Promise<Report>,
  request: Request,
): ReportState<Report> & { reloadReport: () => void } {
  const runtime = useRuntime();
  const [state, setState] = useState<ReportState<Report>>({ report: null, hasFailed: false });
  const latestReadId = useRef(0);

  const reloadReport = useCallback(() => {
    const readId = ++latestReadId.current;
    const applyLatestResult = (result: ReportState<Report>): void => {
      if (readId === latestReadId.current) setState(result);
    };
    readReport(runtime.repository, request).then(
      (report) => applyLatestResult({ report, hasFailed: false }),
      (error) => {
        if (reportFatalReadError(runtime, error)) return;
        applyLatestResult({ report: null, hasFailed: true });
      },
    );
  }, [readReport, runtime, request]);

  useFocusEffect(
    useCallback(() => {
      reloadReport();
      return runtime.store.subscribe((current, previous) => {
        if (current.historyRevision !== previous.historyRevision) reloadReport();
      });
    }, [reloadReport, runtime]),
  );

  return { ...state, reloadReport };
}
