import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextWidth } from '@/components/useTextWidth';
import type { DayKey } from '@/domain/model';
import { containsDay, getPeriodRange, type PeriodKind } from '@/domain/periods';
import type { PeriodRequest } from '@/queries/periods';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

/** Below this text width, the word does not fit beside a title and another button. */
const MIN_WIDTH_FOR_TEXT = 320;

interface TodayButtonProps {
  request: PeriodRequest<PeriodKind>;
  onSelectDay: (dayKey: DayKey) => void;
}

/** Shown while the selected period does not contain today. */
export function TodayButton({ request, onSelectDay }: TodayButtonProps): ReactNode {
  const styles = useStyles();
  const hasText = useTextWidth() >= MIN_WIDTH_FOR_TEXT;
  const { kind, selectedDay, today, weekStart } = request;
  if (kind === 'all' || containsDay(getPeriodRange(kind, selectedDay, weekStart), today)) {
    return null;
  }
  return (
    <Touchable label="Back to today" onPress={() => onSelectDay(today)} style={styles.button}>
      <Icon name="return-up-back" size={18} color="accent" />
      {hasText && (
        <Text variant="label" color="accent" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          Today
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
