import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { TabActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useRuntime } from '@/store/hooks';
import { SHEET_ROUTE_NAMES } from './sheetRoutes';

export function useOpenTodayOnNotificationTap(tabs: BottomTabBarProps['navigation']): void {
  const { store } = useRuntime();
  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (current.lastOpenPressId === previous.lastOpenPressId) return;

        // An open sheet stays above Today, with whatever has been typed into it.
        const topRouteName = tabs.getParent()?.getState().routes.at(-1)?.name ?? '';
        if (SHEET_ROUTE_NAMES.includes(topRouteName)) tabs.dispatch(TabActions.jumpTo('index'));
        else if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
      }),
    [store, tabs],
  );
}
