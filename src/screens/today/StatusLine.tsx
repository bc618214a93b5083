import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { formatAmount, formatQuantityWithUnit } from '@/domain/amounts';
import { countEntriesToGoal, getCatchUpQuantity, getElapsedDayFraction } from '@/domain/pace';
import { findUsualAmount, getDefaultAmount } from '@/domain/preferredAmounts';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { useAppState } from '@/store/hooks';
import { selectAmountUsage, selectDisplayFormat, selectTodayProgress } from '@/store/selectors';
import type { AppState } from '@/store/state';
import { SPACING } from '@/theme/metrics';
import { CARD_MAX_FONT_SCALE, STATUS_HEIGHT } from './todayLayout';

/** The width of the longest status at the default text size. */
const MAX_STATUS_WIDTH = 240;

interface Status {
  headline: string;
  detail: string;
}

export function StatusLine({ width }: { width: number }): ReactNode {
  const status = useAppState(selectStatus);
  const maxFontScale = Math.min(Math.max(width / MAX_STATUS_WIDTH, 1), CARD_MAX_FONT_SCALE);
  return (
    <View testID="today-status" style={styles.line}>
      {status ? (
        <Text
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={maxFontScale}
        >
          <Text variant="label" isInline maxFontSizeMultiplier={maxFontScale}>
            {status.headline}
          </Text>
          {status.detail}
        </Text>
      ) : (
        <View style={styles.badge}>
          <Badge text="Goal reached" icon="checkmark-circle" tone="success" />
        </View>
      )}
    </View>
  );
}

/** `null` once the goal is met. */
function selectStatus(state: AppState): Status | null {
  const progress = selectTodayProgress(state);
  if (progress.isMet) return null;
  if (progress.totalQuantity === 0) {
    return { headline: '', detail: 'Tap an amount to log your first drink' };
  }

  const format = selectDisplayFormat(state);
  const usage = selectAmountUsage(state);
  const usualMl = getDefaultAmount(usage, format.unit);
  const elapsedFraction = getElapsedDayFraction(
    new Date(state.nowMs),
    getQuietHours(state.settings),
  );
  const catchUpQuantity = getCatchUpQuantity(progress, elapsedFraction, usualMl, format.unit);
  if (catchUpQuantity !== null) {
    return { headline: formatQuantityWithUnit(catchUpQuantity, format), detail: ' to catch up' };
  }

  const entryCount = countEntriesToGoal(progress, usualMl, format.unit);
  const hasHint = entryCount !== null && findUsualAmount(usage) !== null;
  return {
    headline: 'On track',
    detail: hasHint ? ` · about ${entryCount} × ${formatAmount(usualMl, format)} to go` : '',
  };
}

const styles = StyleSheet.create({
  line: { height: STATUS_HEIGHT, justifyContent: 'center', marginHorizontal: -SPACING.md },
  badge: { alignSelf: 'center' },
});
