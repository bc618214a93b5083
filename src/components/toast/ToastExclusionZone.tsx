import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

interface ZoneState {
  /** In activation order: the last one is on top. */
  zones: View[];
  /** Changes whenever a zone may have moved. */
  positionRevision: number;
}

const useActiveZones = create<ZoneState>(() => ({ zones: [], positionRevision: 0 }));

export function useTopExclusionZone(): { zone: View | undefined; positionRevision: number } {
  const { zones, positionRevision } = useActiveZones();
  return { zone: zones.at(-1), positionRevision };
}

export function invalidateZonePositions(): void {
  useActiveZones.setState(({ positionRevision }) => ({ positionRevision: positionRevision + 1 }));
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
