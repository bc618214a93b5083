import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { type Tab, TabBar } from '@/components/TabBar';
import { useRuntime } from '@/store/hooks';
import { DoubleTapGuard } from './DoubleTapGuard';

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
  useOpenTodayOnNotificationTap();
  return (
    <>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <DoubleTapGuard />
    </>
  );
}

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      selectedName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

function useOpenTodayOnNotificationTap(): void {
  const { store } = useRuntime();
  const { closeSheet } = useSheetActions();
  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (current.lastOpenPressId === previous.lastOpenPressId) return;
        closeSheet();
        if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
      }),
    [store, closeSheet],
  );
}
