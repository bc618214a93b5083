import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { Repository } from '@/services/repository';
import { useAppState, useRuntime } from '@/store/hooks';
import { reportReadError } from '@/store/readFailures';

interface ReportState<Report> {
  /** The latest result. It stays in place while the next one loads. */
  report: Report | null;
  hasFailed: boolean;
}

/**
 * Reads a report when its screen gains focus, when a field of `request` changes and when entries
 * or goals change. It reads nothing while the screen is unfocused or `isPaused` is set.
 */
export function useReport<Request, Report>(
  readReport: (repository: Repository, request: Request) => Promise<Report>,
  request: Request,
  { isPaused = false } = {},
): ReportState<Report> & { reloadReport: () => void } {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const revision = useAppState((state) => (isFocused && !isPaused ? state.historyRevision : null));
  const [result, setResult] = useState<ReportState<Report>>({ report: null, hasFailed: false });
  // Each new object starts a read.
  const [query, setQuery] = useState({ request });
  if (!shallow(request, query.request)) setQuery({ request });

  useEffect(() => {
    if (revision === null) return undefined;
    let isLatest = true;
    readReport(runtime.repository, query.request).then(
      (report) => {
        if (isLatest) setResult({ report, hasFailed: false });
      },
      (error) => {
        reportReadError(runtime, 'readReport', error);
        if (isLatest) setResult({ report: null, hasFailed: true });
      },
    );
    return () => {
      isLatest = false;
    };
  }, [readReport, runtime, query, revision]);

  return { ...result, reloadReport: () => setQuery({ request }) };
}
