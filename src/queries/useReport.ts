import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { Repository } from '@/services/repository';
import { useRuntime } from '@/store/hooks';
import { reportReadError } from '@/store/readFailures';
import type { Runtime } from '@/store/runtime';

type ReportReader<Request, Report> = (repository: Repository, request: Request) => Promise<Report>;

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
  readReport: ReportReader<Request, Report>,
  request: Request,
  { isPaused = false } = {},
): ReportState<Report> & { reloadReport: () => void } {
  const runtime = useRuntime();
  const [result, setResult] = useState<ReportState<Report>>({ report: null, hasFailed: false });
  // Each new object starts a read.
  const [query, setQuery] = useState({ request });
  if (!shallow(request, query.request)) setQuery({ request });

  // Focus and revisions are subscribed to here, so that neither renders the screen by itself.
  useFocusEffect(
    useCallback(() => {
      if (isPaused) return undefined;
      return watchReport(runtime, readReport, query, setResult);
    }, [readReport, runtime, query, isPaused]),
  );

  return { ...result, reloadReport: () => setQuery({ request }) };
}

/** Reads now and after each change to the history, until the returned function is called. */
function watchReport<Request, Report>(
  runtime: Runtime,
  readReport: ReportReader<Request, Report>,
  { request }: { request: Request },
  onResult: (result: ReportState<Report>) => void,
): () => void {
  let latestRead: Promise<Report> | null = null;

  async function startRead(): Promise<void> {
    const read = readReport(runtime.repository, request);
    latestRead = read;
    try {
      const report = await read;
      if (read === latestRead) onResult({ report, hasFailed: false });
    } catch (error) {
      reportReadError(runtime, 'readReport', error);
      if (read === latestRead) onResult({ report: null, hasFailed: true });
    }
  }

  void startRead();
  const unsubscribe = runtime.store.subscribe((state, previous) => {
    if (state.historyRevision !== previous.historyRevision) void startRead();
  });
  return () => {
    latestRead = null;
    unsubscribe();
  };
}
