import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { FormPage } from '@/components/Page';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';
import { DropGraphic } from '@/features/drop/DropGraphic';
import { useWaterMotion } from '@/features/drop/useWaterMotion';
import type { StepProps } from './StepPage';

const DROP_TO_WINDOW_RATIO = 0.21;

export function WelcomeStep({ onNext }: StepProps): ReactNode {
  const motion = useWaterMotion(
    { fraction: 0.2, totalMl: 400 },
    { fraction: 0.8, totalMl: 1600 },
    false,
  );
  const dropHeight = Math.round(useWindowDimensions().height * DROP_TO_WINDOW_RATIO);
  return (
    <FormPage hasGradient footer={<Button label="Get started" onPress={onNext} />}>
      <View style={styles.content}>
        <View style={styles.brand}>
          <DropGraphic motion={motion} height={dropHeight} />
          <Text role="heading" variant="title" style={styles.name}>
            Brimful
          </Text>
          <Text isCentered>A glass at a time.</Text>
        </View>
        <ListCard>
          <ListRow
            icon="flash-outline"
            title="One tap to log"
            subtitle="Your own glasses and bottles"
          />
          <ListRow
            icon="moon-outline"
            title="Reminders that let you sleep"
            subtitle="On your schedule, quiet at night"
          />
          <ListRow icon="lock-closed-outline" title="No account" subtitle="Works fully offline" />
        </ListCard>
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  brand: { alignItems: 'center' },
  name: { marginTop: SPACING.md },
});
