import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { SamplePush } from '../notifications/SamplePush';
import { useRequestPushPermission } from '../notifications/usePushPermission';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepScreen';
import { useIsCompactLayout } from './useIsCompactLayout';

export function NotificationStep({ navigation }: StepProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const { mutate: requestPermission, isPending } = useMutation({ mutationFn: useRequestPushPermission() });

  return (
    <PermissionStep
      navigation={navigation}
      permission="notifications"
      portrait={!isCompact && <GrandmotherPortrait height={170} hasUmbrella />}
      isRequesting={isPending}
      onAllow={() => requestPermission(undefined, { onSettled: navigation.showNextStep })}
      onSkip={navigation.showNextStep}
    >
      <SamplePush />
    </PermissionStep>
  );
}
