import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Notice } from '@/components/Notice';
import { useUpdateSettings } from '@/contexts/useSettings';
import { FOLLOW_ME_OFF } from '../location/refreshCurrentPlace';
import { useEnableFollowMe } from '../location/useFollowMe';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepScreen';
import { useIsCompactLayout } from './useIsCompactLayout';

export function LocationStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();
  const { mutate: enableFollowMe, isPending } = useEnableFollowMe();

  function skipLocation(): void {
    updateSettings(FOLLOW_ME_OFF);
    navigation.showNextStep();
  }

  return (
    <PermissionStep
      navigation={navigation}
      permission="location"
      portrait={<GrandmotherPortrait height={isCompact ? 96 : 170} clothingLevel={1} />}
      isRequesting={isPending}
      onAllow={() => enableFollowMe(undefined, { onSettled: navigation.showNextStep })}
      onSkip={skipLocation}
    >
      <Notice icon="shield-outline" message={t('onboarding.location.privacy')} />
    </PermissionStep>
  );
}
