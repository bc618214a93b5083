import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** In activation order: the last one is on top. */
const useActiveZones = create<{ zones: View[] }>(() => ({ zones: [] }));

export function useTopExclusionZone(): View | undefined {
  return useActiveZones(({ zones }) => zones.at(-1));
}

/** A view that toasts must not cover while it is active. */
export function ToastExclusionZone({
  isActive = true,
  ...props
}: ViewProps & { isActive?: boolean }): ReactNode {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!isActive || !view) return undefined;
    useActiveZones.setState(({ zones }) => ({ zones: [...zones, view] }));
    return () =>
      useActiveZones.setState(({ zones }) => ({ zones: zones.filter((zone) => zone !== view) }));
  }, [isActive]);

  return <View ref={viewRef} collapsable={false} {...props} />;
}
