import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface FormRowProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function FormRow({ label, error, children }: FormRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

export function ErrorText({ message }: { message: string }): ReactNode {
  // The alert role alone is silent on both phone platforms.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="label" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flexShrink: 1 },
});
