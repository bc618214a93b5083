import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { Repository } from '@/services/repository';
import { useRuntime } from '@/store/hooks';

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
  const { repository, store } = useRuntime();
  const [state, setState] = useState<ReportState<Report>>({ report: null, hasFailed: false });
  const latestReadId = useRef(0);

  const reloadReport = useCallback(() => {
    const readId = ++latestReadId.current;
    const applyIfLatest = (result: ReportState<Report>): void => {
      if (readId === latestReadId.current) setState(result);
    };
    readReport(repository, request).then(
      (report) => applyIfLatest({ report, hasFailed: false }),
      () => applyIfLatest({ report: null, hasFailed: true }),
    );
  }, [readReport, repository, request]);

  useFocusEffect(
    useCallback(() => {
      reloadReport();
      return store.subscribe((current, previous) => {
        if (current.historyRevision !== previous.historyRevision) reloadReport();
      });
    }, [reloadReport, store]),
  );

  return { ...state, reloadReport };
}
