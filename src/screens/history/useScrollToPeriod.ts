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
  const [target, setTarget] = useState<Period | null>(null);
  const isMotionReduced = useReducedMotion();
  const { paddingTop } = usePageLayout();
  const tabBarTop = useWindowDimensions().height - useTabBarClearance();

  useEffect(() => {
    if (!target || target.kind !== report?.kind || target.selectedDay !== report.selectedDay) {
      return;
}
    headerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      const entriesOffset = Math.max(paddingTop + height + REVEALED_HEIGHT - tabBarTop, 0);
      const isFirstRowHidden = pageY + height + ENTRY_ROW_HEIGHT > tabBarTop;
      // A day that is opened from the end of a month's list inherits that list's offset.
      const isScrolledPast = paddingTop - pageY > entriesOffset;
      if (target.kind !== 'day') {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      } else if (isFirstRowHidden || isScrolledPast) {
        listRef.current?.scrollToOffset({ offset: entriesOffset, animated: !isMotionReduced });
      }
      setTarget(null);
    });
  }, [target, report, isMotionReduced, paddingTop, tabBarTop]);

  return { listRef, headerRef, scrollToPeriod: setTarget };
}
