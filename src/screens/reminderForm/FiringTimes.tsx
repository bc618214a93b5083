import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FormRow } from '@/components/FormRow';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/dateFormat';
import { formatMinuteOfDay } from '@/domain/days';
import type { Schedule } from '@/domain/model';
import { describeSilencing } from '@/domain/reminders/descriptions';
import { getQuietHours, isQuietMinute } from '@/domain/reminders/quietHours';
import { listFiringMinutes } from '@/domain/reminders/schedule';
import { formatCount } from '@/domain/text';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { getCardContentWidth, MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { SilencingNote } from './SilencingNote';

const COLLAPSED_ROW_COUNT = 2;
/** A column's width at normal text size, for "00:00" and for "10:00 AM". */
const MIN_COLUMN_WIDTH = { with24Hours: 50, with12Hours: 70 };
const CELL_PADDING = SPACING.xs / 2;

/** The times at which `schedule` fires on each of its days, with the silenced ones struck out. */
export function FiringTimes({ schedule }: { schedule: Schedule }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const quietHours = useAppState((state) => getQuietHours(state.settings));
  const columnCount = useColumnCount(format.uses24HourClock);
  const [isExpanded, setIsExpanded] = useState(false);

  const silencing = describeSilencing(schedule, quietHours);
  const times = listFiringMinutes(schedule).map((minute) => ({
    text: formatClockTime(formatMinuteOfDay(minute), format),
    isSilenced: isQuietMinute(minute, quietHours),
  }));
  const firingCount = times.filter(({ isSilenced }) => !isSilenced).length;
  const collapsedTimes = times.slice(0, COLLAPSED_ROW_COUNT * columnCount);

  return (
    <FormRow
      label={`${formatCount(firingCount, 'reminder')} a day`}
      trailing={
        times.length > collapsedTimes.length && (
          <LinkButton
            label={isExpanded ? 'Show fewer' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <View role="list" collapsable={false} style={styles.list}>
        {(isExpanded ? times : collapsedTimes).map(({ text, isSilenced }) => (
          <View
            key={text}
            accessible
            role="listitem"
            aria-label={isSilenced ? `${text}, silenced` : text}
            // Rounded down, so that a rounding error cannot wrap a row's last cell.
            style={[styles.cell, { width: `${Math.floor(999 / columnCount) / 10}%` }]}
          >
            <View style={[styles.time, isSilenced && styles.silencedTime]}>
              <Text
                variant="smallLabel"
                color={isSilenced ? 'secondaryText' : 'accent'}
                isTabular
                style={isSilenced && styles.silencedText}
              >
                {text}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {silencing !== null && <SilencingNote message={silencing} />}
    </FormRow>
  );
}

function useColumnCount(uses24HourClock: boolean): number {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = getCardContentWidth(width);
  const columnWidth = MIN_COLUMN_WIDTH[uses24HourClock ? 'with24Hours' : 'with12Hours'];
  return Math.max(2, Math.floor(listWidth / (columnWidth * Math.min(fontScale, MAX_FONT_SCALE))));
}

const useStyles = createStyleHook((palette) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  time: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
  silencedTime: { backgroundColor: palette.field },
  silencedText: { textDecorationLine: 'line-through' },
}));
