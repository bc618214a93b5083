import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { ScheduleDescription } from '@/domain/reminders/descriptions';

/** At this scale a 12-hour window still fits beside a switch on the narrowest phone. */
const WINDOW_MAX_FONT_SCALE = 1.3;
const SEPARATOR_WIDTH = 12;

/** The window is a separate item, so it moves to the next line whole. */
export function ScheduleText({ frequency, window }: ScheduleDescription): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="secondaryText" style={window !== null && styles.frequency}>
        {frequency}
      </Text>
      {window !== null && (
        <View style={styles.window}>
          <Text
            variant="caption"
            color="secondaryText"
            isCentered
            allowFontScaling={false}
            style={styles.separator}
          >
            {'\u00a0·\u00a0'}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={WINDOW_MAX_FONT_SCALE}
          >
            {window}
          </Text>
        </View>
      )}
    </View>
  );
}

/** What `ScheduleText` shows, for an accessible name. */
export function getScheduleLabel({ frequency, window }: ScheduleDescription): string {
  return window === null ? frequency : `${frequency}, ${window}`;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', overflow: 'hidden' },
  frequency: { marginEnd: SEPARATOR_WIDTH },
  // At the start of a line, the separator falls outside `line` and is clipped.
  window: { flexDirection: 'row', alignItems: 'center', marginStart: -SEPARATOR_WIDTH },
  separator: { width: SEPARATOR_WIDTH },
});
