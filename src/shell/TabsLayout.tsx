import { useIsFocused } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '@/components/EdgeFade';
import { type Tab, TabBar, useTabBarClearance } from '@/components/TabBar';
import { FloatingToast } from '@/features/toast/FloatingToast';
import { SPACING } from '@/theme/metrics';
import { useOpenTodayOnNotificationTap } from './useOpenTodayOnNotificationTap';

const TABS: readonly Tab[] = [
  { name: 'index', label: 'Today', icon: 'water-outline', selectedIcon: 'water' },
  { name: 'history', label: 'History', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { name: 'stats', label: 'Stats', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  {
    name: 'reminders',
    label: 'Reminders',
    icon: 'notifications-outline',
    selectedIcon: 'notifications',
  },
  { name: 'profile', label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
];

export function TabsLayout(): ReactNode {
  // The tabs stay visible beneath a sheet, where screen readers must not reach them.
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.container}>
      <Tabs tabBar={(props) => <TabsOverlay {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}

function TabsOverlay({ state, navigation }: BottomTabBarProps): ReactNode {
  const clearance = useTabBarClearance();
  useOpenTodayOnNotificationTap(navigation);

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <EdgeFade
        edge="bottom"
        color="page"
        height={clearance + SPACING.lg}
        fadeHeight={2 * SPACING.xxl}
      />
      <FloatingToast />
      <TabBar tabs={TABS} selectedName={state.routes[state.index]?.name} onSelect={selectTab} />
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
