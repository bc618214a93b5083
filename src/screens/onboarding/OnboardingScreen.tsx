import { type ReactNode, useState } from 'react';
import { useBackButton } from '@/components/useBackButton';
import { GoalStep } from './GoalStep';
import { IdentityStep } from './IdentityStep';
import { NotificationStep } from './NotificationStep';
import { useOnboardingForm } from './useOnboardingForm';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, IdentityStep, GoalStep, NotificationStep];

/** The steps share one route and one form: Back keeps the answers, and no link skips a step. */
export function OnboardingScreen(): ReactNode {
  const form = useOnboardingForm();
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0 ? showPreviousStep : null);

  const Step = STEPS[stepIndex] ?? WelcomeStep;
  return (
    <Step
      form={form}
      position={{ stepNumber: stepIndex, stepCount: STEPS.length - 1, onBack: showPreviousStep }}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
