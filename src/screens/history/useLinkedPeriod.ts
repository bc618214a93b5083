import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { parseDayKey } from '@/domain/dayInput';
import type { DayKey } from '@/domain/model';
import type { HistoryKind } from '@/queries/history';

interface RouteNavigation {
  setParams: (params: Record<string, undefined>) => void;
}

/**
 * Opens the route's `day` parameter, or its month if `view` is "month". `openPeriod` runs during
 * the render, so that the previous period is not read first. It may only set the caller's state.
 */
export function useLinkedPeriod(openPeriod: (kind: HistoryKind, dayKey: DayKey) => void): void {
  const navigation = useNavigation<RouteNavigation>();
  const { day, view } = useLocalSearchParams();
  const linkedDay = parseDayKey(day);
  const [handledDay, setHandledDay] = useState<DayKey | null>(null);

  if (linkedDay !== handledDay) {
    setHandledDay(linkedDay);
    if (linkedDay) openPeriod(view === 'month' ? 'month' : 'day', linkedDay);
  }

  // A tab keeps its parameters, so a second link to the same day would change nothing.
  useEffect(() => {
    if (linkedDay) navigation.setParams({ day: undefined, view: undefined });
  }, [linkedDay, navigation]);
}
