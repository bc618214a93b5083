import { type RefObject, useEffect, useRef, useState } from 'react';
import { type FlatList, useWindowDimensions, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePageLayout } from '@/components/PageFrame';
import { useTabBarClearance } from '@/components/TabBar';
import type { WaterEntry } from '@/domain/model';
import { ENTRY_ROW_HEIGHT } from '@/features/entries/EntryRow';
import type { HistoryReport } from '@/queries/history';

/** The half row shows that the list continues. */
const REVEALED_HEIGHT = 2.5 * ENTRY_ROW_HEIGHT;

type Period = Pick<HistoryReport, 'kind' | 'selectedDay'>;

interface ScrollTarget extends Period {
  /** Another view starts from the top, and not from the offset of the one that it replaces. */
  isNewView: boolean;
}

interface PeriodScroller {
  listRef: RefObject<FlatList<WaterEntry> | null>;
  /** For the view that holds everything above the entries. */
  headerRef: RefObject<View | null>;
  /** Once `period` is on screen, scrolls to a day's entries or to the top of a month. */
  scrollToPeriod: (period: Period) => void;
}

export function useScrollToPeriod(report: HistoryReport | null): PeriodScroller {
  const listRef = useRef<FlatList<WaterEntry>>(null);
  const headerRef = useRef<View>(null);
  const [target, setTarget] = useState<ScrollTarget | null>(null);
  const isMotionReduced = useReducedMotion();
  const { paddingTop } = usePageLayout();
  const tabBarTop = useWindowDimensions().height - useTabBarClearance();

  useEffect(() => {
    if (!target || target.kind !== report?.kind || target.selectedDay !== report.selectedDay) {
      return;
    }
    headerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      const startOffset = target.isNewView ? 0 : paddingTop - pageY;
      const visibleHeight = tabBarTop - (paddingTop + height - startOffset);
      const areEntriesHidden = target.kind === 'day' && visibleHeight < ENTRY_ROW_HEIGHT;
      listRef.current?.scrollToOffset({
        offset: areEntriesHidden ? startOffset + REVEALED_HEIGHT - visibleHeight : startOffset,
        animated: !target.isNewView && !isMotionReduced,
      });
      setTarget(null);
    });
  }, [target, report, isMotionReduced, paddingTop, tabBarTop]);

  function scrollToPeriod(period: Period): void {
    setTarget({ ...period, isNewView: period.kind !== report?.kind });
  }

  return { listRef, headerRef, scrollToPeriod };
}
