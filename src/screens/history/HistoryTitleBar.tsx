import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { usePageLayout } from '@/components/PageFrame';
import { PageTitle } from '@/components/PageTitle';
import type { DayKey } from '@/domain/model';
import { TodayButton } from '@/features/reports/TodayButton';
import type { HistoryKind } from '@/queries/history';
import type { PeriodRequest } from '@/queries/periods';
import { createStyleHook } from '@/theme/styles';

/** Below the page's top padding. It fits the title at its largest size. */
export const TITLE_BAR_HEIGHT = 56;

interface HistoryTitleBarProps {
  request: PeriodRequest<HistoryKind>;
  onSelectDay: (dayKey: DayKey) => void;
}

/** Pinned over the list, so that its buttons stay in reach when a day's entries scroll into view. */
export function HistoryTitleBar({ request, onSelectDay }: HistoryTitleBarProps): ReactNode {
  const styles = useStyles();
  const { column, paddingTop } = usePageLayout();

  function openEntrySheet(): void {
    router.navigate({ pathname: '/entry', params: { day: request.selectedDay } });
  }

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={[column, styles.content]}>
        <PageTitle
          title="History"
          trailing={
            <>
              <TodayButton request={request} onSelectDay={onSelectDay} />
              {request.kind === 'day' && (
                <IconButton
                  label="Add a drink to this day"
                  icon="add"
                  variant="filled"
                  onPress={openEntrySheet}
                />
              )}
            </>
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: palette.page,
  },
  content: { height: TITLE_BAR_HEIGHT },
}));
