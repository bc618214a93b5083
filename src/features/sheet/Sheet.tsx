import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '@/components/TextInput';
import { absorbTouches, TouchGuard } from '@/components/TouchGuard';
import { MAX_CONTENT_WIDTH, PAGE_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { FocusedHeading } from '@/components/FocusedHeading';
import { IconButton } from '@/components/IconButton';
import { useBackButton } from '@/components/useBackButton';
import { InlineToast } from '../toast/InlineToast';
import type { SheetController } from './useSheet';

export const SHEET_CLOSE_DURATION_MS = 220;
const OPEN_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: SHEET_CLOSE_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Pinned below the scrolling content, so it stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It fills a transparent modal route. */
export function Sheet({ controller, title, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isClosing, closeSheet, removeSheet } = controller;
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrollable, setIsScrollable] = useState(false);
  const topInset = insets.top + SPACING.sm;

  useBackButton(closeSheet);
  const finishClosing = useEffectEvent(removeSheet);
  useEffect(() => {
    if (!isClosing) return undefined;
    absorbTouches();
    Keyboard.dismiss();
    sheetRef.current?.forceClose(CLOSE_ANIMATION);
    // The library reports no close for a sheet that has not finished opening.
    const timeout = setTimeout(() => finishClosing(), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        // The library's defaults make the whole sheet one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={OPEN_ANIMATION}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={topInset}
        backdropComponent={(props) => <Backdrop {...props} onClose={closeSheet} />}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={removeSheet}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <View style={styles.body}>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            onContentSizeChange={(_: number, contentHeight: number) =>
              setIsScrollable(topInset + contentHeight > height)
            }
          >
            <View style={[styles.content, { paddingBottom: footerHeight }]}>
              <View style={styles.header}>
                <View style={styles.title}>
                  <FocusedHeading variant="heading" text={title} />
                </View>
                <IconButton label="Close" icon="close" variant="neutral" onPress={closeSheet} />
              </View>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isScrollable && styles.raisedFooter,
              { paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            <InlineToast />
            {footer}
          </View>
        </View>
      </BottomSheet>
      <TouchGuard />
    </GestureHandlerRootView>
  );
}

function Backdrop({
  onClose,
  ...props
}: BottomSheetBackdropProps & { onClose: () => void }): ReactNode {
  function handlePress(): void {
    // A tap that is meant to hide the keyboard must not discard what was typed.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // On Android, the library's tap gesture would receive touches through `TouchGuard`.
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[props.style, useStyles().scrim]}
    >
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: `0 -1px 0 ${palette.divider}`,
  },
  handle: {
    width: 42,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  body: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: PAGE_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: SPACING.md,
    backgroundColor: palette.card,
  },
  raisedFooter: { boxShadow: `0 -1px 0 ${palette.outline}, 0 -6px 12px ${palette.cardShadow}` },
}));
