import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_PADDING, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { HeaderGradient } from './HeaderGradient';
import { useTabBarClearance } from './TabBar';
import { invalidateZonePositions, ToastExclusionZone } from './toast/ToastExclusionZone';

interface PageProps {
  hasGradient?: boolean;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. A page without one clears the tab bar. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling, centred column inside the safe area. */
export function Page({ hasGradient, header, footer, scrollRef, children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const columnStyle = [
    styles.column,
    { paddingHorizontal: Math.max(PAGE_PADDING, insets.left, insets.right) },
  ];

  // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={footer !== undefined}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View style={[{ height: insets.top }, hasGradient && styles.gradientStatusBar]} />
      {header && <View style={columnStyle}>{header}</View>}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onScroll={invalidateZonePositions}
        scrollEventThrottle={16}
        contentContainerStyle={styles.scrollContent}
      >
        {hasGradient && <HeaderGradient />}
        <View style={[columnStyle, styles.content, !footer && { marginBottom: tabBarClearance }]}>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <ToastExclusionZone style={[columnStyle, styles.footer, { marginBottom: insets.bottom }]}>
          {footer}
        </ToastExclusionZone>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  gradientStatusBar: { backgroundColor: palette.headerGradient },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.lg },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
