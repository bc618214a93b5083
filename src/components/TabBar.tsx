import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 62;
/** React Native maps `tab` to no iOS trait, so VoiceOver would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** The distance from the bottom of the window to the top of the tab bar. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, 10) + TAB_BAR_HEIGHT;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const height = useTabBarClearance();
  return (
    <View style={[styles.container, { height }]}>
      <View role="tablist" collapsable={false} style={styles.bar}>
        {tabs.map((tab) => {
          const isSelected = tab.name === selectedName;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={tab.name}
              role={TAB_ROLE}
              allowsRapidTaps
              aria-selected={isSelected}
              label={tab.label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tab.label}
              onPress={() => onSelect(tab.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
              <Text
                variant="smallLabel"
                color={color}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: `0 6px 20px ${palette.cardShadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  // Wider than a tab on a narrow phone, so that the longest label stays on one line.
  label: { width: 62, fontSize: 11, textAlign: 'center' },
}));
