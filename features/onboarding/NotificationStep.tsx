import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextButton } from '@/components/TextButton';
import { SamplePush } from '../notifications/SamplePush';
import { useRequestPushPermission } from '../notifications/usePushPermission';
import { type StepProps, StepScreen } from './StepScreen';

export function NotificationStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useRequestPushPermission();
  const actions = (
    <>
      <Button
        label={t('notifications.onboarding.allow')}
        onPress={() => requestPermission().finally(navigation.completeStep)}
      />
      <TextButton
        label={t('notifications.onboarding.skip')}
        onPress={navigation.completeStep}
        style={styles.skip}
      />
    </>
  );

  return (
    <StepScreen navigation={navigation} actions={actions}>
      <EmptyState
        title={t('notifications.onboarding.title')}
        message={t('notifications.onboarding.message')}
      />
      <SamplePush />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  skip: { alignItems: 'center' },
});
