import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useTheme } from '@/contexts/ThemeContext';

const DOT_SIZE = 6;

export interface StepNavigation {
  stepIndex: number;
  stepCount: number;
  showPreviousStep: () => void;
  showNextStep: () => void;
}

export interface StepProps {
  navigation: StepNavigation;
}

function StepIndicator({ stepIndex, stepCount }: StepNavigation): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.indicator}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index === stepIndex ? colors.text : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

/** The frame of an onboarding step. `actions` are its buttons. */
export function StepScreen({
  navigation,
  actions,
  children,
}: PropsWithChildren<StepProps & { actions?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const backAction = {
    icon: 'chevron-left',
    label: t('common.back'),
    onPress: navigation.showPreviousStep,
  } as const;
  const footer = (
    <>
      <StepIndicator {...navigation} />
      {actions}
    </>
  );
  return (
    <Screen leadingAction={navigation.stepIndex > 0 ? backAction : undefined} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE },
  currentDot: { width: 22 },
});
