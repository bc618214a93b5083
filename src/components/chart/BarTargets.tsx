import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { Bar, PlotScale } from './chartGeometry';

/** A touch that moves further is a drag. */
const MAX_TAP_DISTANCE = 10;

export interface BarAction {
  /** The accessible name. */
  label: string;
  onPress: (bar: Bar) => void;
}

export interface BarTargetsProps {
  bars: readonly Bar[];
  scale: PlotScale;
  /** Screen readers offer it on each bar. */
  action: BarAction | undefined;
  onTap: (bar: Bar) => void;
  /** Called with the bar under a horizontal drag. */
  onDrag?: (bar: Bar) => void;
}

/** An invisible column over each bar, for touches and screen readers. */
export function BarTargets({ bars, scale, action, onTap, onDrag }: BarTargetsProps): ReactNode {
  const touch = useRef({ startX: 0, startY: 0, plotX: 0, isDrag: false });
  const accessibilityActions = action && [{ name: 'open', label: action.label }];

  function handleGrant({ nativeEvent }: GestureResponderEvent, index: number): void {
    const { pageX, pageY, locationX } = nativeEvent;
    const plotX = pageX - locationX - index * scale.slotWidth;
    touch.current = { startX: pageX, startY: pageY, plotX, isDrag: false };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { startX, startY, plotX } = touch.current;
    const distanceX = Math.abs(pageX - startX);
    const distanceY = Math.abs(pageY - startY);
    if (Math.max(distanceX, distanceY) > MAX_TAP_DISTANCE) touch.current.isDrag = true;

    const bar = bars[Math.floor((pageX - plotX) / scale.slotWidth)];
    if (bar && touch.current.isDrag && distanceX >= distanceY) onDrag?.(bar);
  }

  function handleRelease(bar: Bar): void {
    if (!touch.current.isDrag) onTap(bar);
  }

  return (
    <View style={styles.row}>
      {bars.map((bar, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${bar.name} · ${bar.valueText}`}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={action && (() => action.onPress(bar))}
          onStartShouldSetResponder={() => true}
          onResponderGrant={(event) => handleGrant(event, index)}
          onResponderMove={handleMove}
          onResponderRelease={() => handleRelease(bar)}
          style={styles.target}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
