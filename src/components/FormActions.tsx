import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Button } from './Button';

interface FormActionsProps {
  onSave: () => void;
  onDelete?: () => void;
}

/** One row, so that both buttons fit above the keyboard on a small phone. */
export function FormActions({ onSave, onDelete }: FormActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      {onDelete && (
        <View style={styles.delete}>
          <Button label="Delete" variant="danger" onPress={onDelete} />
        </View>
      )}
      <View style={styles.save}>
        <Button label="Save" onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  delete: { flexGrow: 1 },
  save: { flexGrow: 5 },
});
