import { createContext, Fragment, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/theme/metrics';

/** A closing sheet absorbs touches, so a double tap on Save cannot reach what is beneath it. */
export const SHEET_CLOSE_DURATION_MS = DOUBLE_TAP_TIMEOUT_MS;

interface SheetActions {
  /** Replaces any open sheet with `element`, which renders a `Sheet`. */
  openSheet: (element: ReactNode) => void;
  closeSheet: () => void;
}

interface ActiveSheet {
  key: number;
  element: ReactNode;
  isClosing: boolean;
}

const SheetActionsContext = createContext<SheetActions | null>(null);
/** `null` outside a sheet. */
export const SheetPhaseContext = createContext<'open' | 'closing' | null>(null);

export function useSheetActions(): SheetActions {
  const actions = use(SheetActionsContext);
  if (!actions) throw new Error('useSheetActions requires a SheetHost ancestor');
  return actions;
}

/** Renders one sheet above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<ActiveSheet | null>(null);
  const isClosing = sheet?.isClosing ?? false;

  const actions = useMemo<SheetActions>(
    () => ({
      openSheet: (element) =>
        setSheet((previous) => ({ key: (previous?.key ?? 0) + 1, element, isClosing: false })),
      closeSheet: () => {
        Keyboard.dismiss();
        setSheet((previous) => previous && { ...previous, isClosing: true });
      },
    }),
    [],
  );

  // A timer, because the library reports no close for a sheet that has not finished opening.
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(() => setSheet(null), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return (
    <SheetActionsContext value={actions}>
      <View aria-hidden={sheet !== null && !isClosing} collapsable={false} style={styles.content}>
        {children}
      </View>
      <SheetPhaseContext value={isClosing ? 'closing' : 'open'}>
        {sheet && <Fragment key={sheet.key}>{sheet.element}</Fragment>}
      </SheetPhaseContext>
    </SheetActionsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
