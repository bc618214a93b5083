import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/BackHeader';
import { FocusedHeading } from '@/components/FocusedHeading';
import { FormPage } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { InlineToast } from '@/features/toast/InlineToast';
import { SPACING } from '@/theme/metrics';
import type { OnboardingForm } from './useOnboardingForm';

interface StepPosition {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export interface StepProps {
  form: OnboardingForm;
  position: StepPosition;
  onNext: () => void;
}

interface StepPageProps {
  position: StepPosition;
  title: string;
  sentence: string;
  actions: ReactNode;
  children: ReactNode;
}

export function StepPage({
  position,
  title,
  sentence,
  actions,
  children,
}: StepPageProps): ReactNode {
  const { stepNumber, stepCount, onBack } = position;
  return (
    <FormPage
      header={
        <BackHeader onBack={onBack}>
          <ProgressBar fraction={stepNumber / stepCount} />
        </BackHeader>
      }
      footer={
        <>
          <InlineToast />
          {actions}
        </>
      }
    >
      <View style={styles.introduction}>
        <Text variant="label" color="accent">{`Step ${stepNumber} of ${stepCount}`}</Text>
        <FocusedHeading variant="title" text={title} />
        <Text color="secondaryText">{sentence}</Text>
      </View>
      {children}
    </FormPage>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs, marginBottom: SPACING.xs } });
