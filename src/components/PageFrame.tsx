import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_PADDING, SPACING, TOAST_GAP, TOAST_HEIGHT } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { EdgeFade } from './EdgeFade';
import { HeaderGradient } from './HeaderGradient';
import { useTabBarClearance } from './TabBar';

/** Between the status bar and a page's first line. */
const TOP_PADDING = 6;

interface PageLayout {
  /** A centred column inside the left and right safe areas. */
  column: ViewStyle;
  /** Clears the status bar. */
  paddingTop: number;
  /** Clears the tab bar and the toast above it. */
  paddingBottom: number;
}

export function usePageLayout(): PageLayout {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  return {
    column: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: Math.max(PAGE_PADDING, insets.left, insets.right),
    },
    paddingTop: insets.top + TOP_PADDING,
    paddingBottom: tabBarClearance + TOAST_GAP + TOAST_HEIGHT + SPACING.xs,
  };
}

interface PageFrameProps {
  hasGradient?: boolean;
  children: ReactNode;
}

/** A page's background, and the fade that keeps scrolled content off the status bar. */
export function PageFrame({ hasGradient, children }: PageFrameProps): ReactNode {
  const styles = useStyles();
  const { paddingTop } = usePageLayout();
  const color = hasGradient ? 'headerGradient' : 'page';
  return (
    <View style={styles.page}>
      {hasGradient && <HeaderGradient solidHeight={paddingTop} />}
      {children}
      <EdgeFade edge="top" color={color} height={paddingTop} fadeHeight={paddingTop * 0.35} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
