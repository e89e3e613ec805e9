import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useFollowMe } from '../location/useFollowMe';
import { DialectStep } from './DialectStep';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { NotificationStep } from './NotificationStep';
import type { StepNavigation } from './StepScreen';
import { TownStep } from './TownStep';
import { useCompleteOnboarding } from './useCompleteOnboarding';

const STEPS = ['language', 'dialect', 'location', 'notifications', 'town'] as const;

export function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const [usesTownDialect, setUsesTownDialect] = useState(false);
  const completeOnboarding = useCompleteOnboarding(usesTownDialect);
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
    showNextStep: () => setStepIndex(stepIndex + 1),
  };

  switch (STEPS[stepIndex]) {
    case 'language':
      return <LanguageStep navigation={navigation} />;
    case 'dialect':
      return (
        <DialectStep
          navigation={navigation}
          usesTownDialect={usesTownDialect}
          onChangeUsesTownDialect={setUsesTownDialect}
        />
      );
    case 'location':
      return <LocationStep navigation={navigation} />;
    case 'notifications':
      return <NotificationStep navigation={navigation} />;
    case 'town':
      return <TownStep navigation={navigation} onComplete={completeOnboarding} />;
  }
}
