import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { useTabBarClearance } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { useTextWidth } from '@/components/useTextWidth';
import { formatAmount, formatAmountValue } from '@/domain/amounts';
import { countDrinksToGoal, findUsualAmount } from '@/domain/preferredAmounts';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import {
  selectDisplayFormat,
  selectTodayGoal,
  selectTodayProgress,
  selectTodayTotal,
} from '@/store/selectors';
import type { AppState } from '@/store/state';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { ProgressDrop } from '@/features/drop/ProgressDrop';

const MIN_DROP_HEIGHT = 88;
const MAX_DROP_HEIGHT = 260;
const DROP_TO_WINDOW_RATIO = 0.235;
/** The height of everything else from the page title down to the Custom button. */
const FIXED_CONTENT_HEIGHT = 392;
/** Below this text width, the remainder and the hint each get a line. */
const MIN_WIDTH_FOR_ONE_LINE = 375;
/** No line in the card wraps up to this font scale, so the buttons below it never move. */
const STATUS_MAX_FONT_SCALE = 1.35;

export function IntakeCard(): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const progress = useAppState(selectTodayProgress);
  const hint = useAppState(selectHint);
  const dropHeight = useDropHeight();
  const fitsOneLine = useTextWidth() >= MIN_WIDTH_FOR_ONE_LINE;

  return (
    <Card style={styles.card}>
      <View style={styles.dropArea}>
        <ProgressDrop progress={progress} height={dropHeight} />
      </View>
      {progress.isMet && (
        <View style={styles.badgeArea}>
          <View style={styles.badge}>
            <Badge text="Goal reached" icon="checkmark-circle" tone="success" />
          </View>
        </View>
      )}
      <Text testID="today-total" variant="figure" isCentered isTabular maxFontSizeMultiplier={1.1}>
        {formatAmountValue(progress.displayTotalMl, format)}
        <Text variant="subheading" color="secondaryText" maxFontSizeMultiplier={1.1} isInline>
          {` / ${formatAmount(progress.goalMl, format)}`}
        </Text>
      </Text>
      <View style={fitsOneLine ? styles.statusRow : styles.statusColumn}>
        <Text
          testID="today-remaining"
          variant="label"
          color="accent"
          maxFontSizeMultiplier={STATUS_MAX_FONT_SCALE}
        >
          {`${formatAmount(progress.remainingMl, format)} remaining`}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={STATUS_MAX_FONT_SCALE}>
          {fitsOneLine ? hint && ` · ${hint}` : (hint ?? ' ')}
        </Text>
      </View>
    </Card>
  );
}

function selectHint(state: AppState): string | null {
  const format = selectDisplayFormat(state);
  const { isMet, excessMl } = selectTodayProgress(state);
  if (isMet) return excessMl > 0 ? `${formatAmount(excessMl, format)} over your goal` : null;

  const usualMl = findUsualAmount(state.amountUsage);
  if (usualMl === null) return null;
  const drinkCount = countDrinksToGoal(selectTodayTotal(state), selectTodayGoal(state), usualMl);
  return `about ${drinkCount} × ${formatAmount(usualMl, format)}`;
}

/** The drop shrinks so that the quick-add buttons are on screen without scrolling. */
function useDropHeight(): number {
  const { height } = useWindowDimensions();
  const available = height - useSafeAreaInsets().top - useTabBarClearance() - FIXED_CONTENT_HEIGHT;
  const preferred = Math.min(height * DROP_TO_WINDOW_RATIO, MAX_DROP_HEIGHT);
  return Math.round(Math.max(Math.min(preferred, available), MIN_DROP_HEIGHT));
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  dropArea: { alignItems: 'center', marginBottom: SPACING.sm },
  // Centred on the card's top edge, where it covers nothing and moves nothing.
  badgeArea: {
    position: 'absolute',
    top: -SPACING.xl,
    height: 2 * SPACING.xl,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  badge: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: palette.card },
  statusRow: { flexDirection: 'row', justifyContent: 'center', marginTop: SPACING.xs },
  statusColumn: { alignItems: 'center' },
}));
