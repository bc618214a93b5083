import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PagerArrows {
  /** Completes the accessible names, as in "Previous week". */
  unitName: string;
  /** `null` disables the arrow. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
}

/** The title row of a card, between previous and next buttons if `arrows` is given. */
export function Pager({ title, arrows }: { title: string; arrows: PagerArrows | null }): ReactNode {
  const navigation = useNavigation();
  const previousTitle = useRef(title);
  // iOS has no live regions, and the screen reader's focus stays on the arrow.
  useEffect(() => {
    if (title !== previousTitle.current && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(title);
    }
    previousTitle.current = title;
  }, [title, navigation]);

  return (
    <View style={styles.row}>
      {arrows && (
        <IconButton
          label={`Previous ${arrows.unitName}`}
          icon="chevron-back"
          variant="accent"
          allowsRapidTaps
          disabled={!arrows.onPrevious}
          onPress={() => arrows.onPrevious?.()}
        />
      )}
      <Text
        testID="period-title"
        role="heading"
        variant="rowTitle"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {arrows && (
        <IconButton
          label={`Next ${arrows.unitName}`}
          icon="chevron-forward"
          variant="accent"
          allowsRapidTaps
          disabled={!arrows.onNext}
          onPress={() => arrows.onNext?.()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    margin: -SPACING.sm,
  },
  title: { flex: 1 },
});
