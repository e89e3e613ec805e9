import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useUpdateSettings } from '@/contexts/useSettings';
import { useFollowMe } from '../location/useFollowMe';
import { DialectStep } from './DialectStep';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { NotificationStep } from './NotificationStep';
import type { StepNavigation, StepProps } from './StepScreen';
import { TownStep } from './TownStep';

const STEPS: ComponentType<StepProps>[] = [
  LanguageStep,
  DialectStep,
  LocationStep,
  NotificationStep,
  TownStep,
];

export function OnboardingScreen(): ReactNode {
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  // Starts the first fix as soon as location is allowed, so that it is ready by the last step.
  useFollowMe();

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const navigation: StepNavigation = {
    stepIndex,
    stepCount: STEPS.length,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    completeStep: () =>
      stepIndex + 1 < STEPS.length ? setStepIndex(stepIndex + 1) : updateSettings({ isOnboarded: true }),
  };
  const Step = STEPS[stepIndex];
  return Step && <Step navigation={navigation} />;
}
