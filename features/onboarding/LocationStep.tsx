import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useUpdateSettings } from '@/contexts/useSettings';
import { FOLLOW_ME_OFF } from '../location/refreshCurrentPlace';
import { useEnableFollowMe } from '../location/useFollowMe';
import { type StepProps, StepScreen } from './StepScreen';

export function LocationStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { mutate: enableFollowMe, isPending } = useEnableFollowMe();

  function allowLocation(): void {
    enableFollowMe(undefined, { onSettled: navigation.completeStep });
  }

  function skipLocation(): void {
    updateSettings(FOLLOW_ME_OFF);
    navigation.completeStep();
  }

  const actions = (
    <>
      <Button label={t('onboarding.location.allow')} isDisabled={isPending} onPress={allowLocation} />
      <TextButton label={t('onboarding.location.skip')} onPress={skipLocation} style={styles.skip} />
    </>
  );
  return (
    <StepScreen navigation={navigation} actions={actions}>
      <EmptyState title={t('onboarding.location.title')} message={t('onboarding.location.message')} />
      <Notice icon="shield-outline" message={t('onboarding.location.privacy')} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  skip: { alignItems: 'center' },
});
