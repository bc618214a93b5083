import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/metrics';
import { PageFrame, usePageLayout } from './PageFrame';
import { useTabScrollRef } from './useTabScrollRef';

interface PageProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A tab's scrolling content. */
export function Page({ scrollRef, children }: PageProps): ReactNode {
  const { column, paddingTop, paddingBottom } = usePageLayout();
  const ref = useTabScrollRef(scrollRef);
  return (
    <PageFrame>
      <ScrollView
        ref={ref}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[column, styles.content, { paddingTop, paddingBottom }]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

interface FormPageProps extends PageProps {
  hasGradient?: boolean;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer: ReactNode;
}

/** A page outside the tabs. */
export function FormPage({
  hasGradient,
  header,
  footer,
  scrollRef,
  children,
}: FormPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { column } = usePageLayout();

  // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
  return (
    <PageFrame hasGradient={hasGradient}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.form, { paddingTop: insets.top }]}
      >
        {header && <View style={column}>{header}</View>}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[column, styles.content, styles.formContent]}
        >
          {children}
        </ScrollView>
        <View style={[column, styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
      </KeyboardAvoidingView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  form: { flex: 1 },
  formContent: { paddingVertical: SPACING.lg },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
