import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/theme';
import { SamplePush } from '../notifications/SamplePush';
import { useRequestPushPermission } from '../notifications/usePushPermission';
import { type StepProps, StepScreen } from './StepScreen';

const PORTRAIT_MIN_WINDOW_HEIGHT = 750;

export function NotificationStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useRequestPushPermission();
  const hasRoomForPortrait = useWindowDimensions().height >= PORTRAIT_MIN_WINDOW_HEIGHT;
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
      <View style={styles.question}>
        {hasRoomForPortrait && <GrandmotherPortrait height={136} hasUmbrella />}
        <Text role="heading" variant="headline" align="center">
          {t('notifications.onboarding.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('notifications.onboarding.message')}
        </Text>
      </View>
      <SamplePush />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  skip: { alignItems: 'center' },
});
