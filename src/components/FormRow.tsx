import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface FormRowProps {
  label: string;
  /** Beside the label. */
  trailing?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function FormRow({ label, trailing, error, children }: FormRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="label" color="secondaryText" style={styles.text}>
          {label}
        </Text>
        {trailing}
      </View>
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
      <Text variant="label" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
