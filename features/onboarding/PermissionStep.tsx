import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/theme';
import { type StepProps, StepScreen } from './StepScreen';

interface PermissionStepProps extends StepProps, PropsWithChildren {
  permission: 'location' | 'notifications';
  portrait: ReactNode;
  isRequesting: boolean;
  onAllow: () => void;
  onSkip: () => void;
}

/** Explains a permission before the system's prompt. `children` sit above the buttons. */
export function PermissionStep({
  navigation,
  permission,
  portrait,
  isRequesting,
  onAllow,
  onSkip,
  children,
}: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <View style={styles.actions}>
      <Button label={t(`onboarding.${permission}.allow`)} isDisabled={isRequesting} onPress={onAllow} />
      <TextButton label={t(`onboarding.${permission}.skip`)} onPress={onSkip} style={styles.skip} />
    </View>
  );

  return (
    <StepScreen navigation={navigation} actions={actions}>
      <View style={styles.question}>
        {portrait}
        <Text role="heading" variant="headline" align="center">
          {t(`onboarding.${permission}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`onboarding.${permission}.message`)}
        </Text>
      </View>
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
  skip: { alignItems: 'center' },
});
