import type { DateRange, PlanResult } from '@copriti/core/activities';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';
import { useShowToast } from '@/contexts/ToastContext';
import { SPACING } from '@/theme';
import { useRequestPushPermission } from '../notifications/usePushPermission';
import { getPlanOutcome } from './planOutcome';
import { insertPlan } from './planRepository';
import { usePlanMutation } from './usePlans';

interface SavePlanButtonsProps {
  placeId: string;
  range: DateRange;
  result: PlanResult;
}

export function SavePlanButtons({ placeId, range, result }: SavePlanButtonsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const requestPermission = useRequestPushPermission();
  const insertAndConfirm = usePlanMutation(async (database, reminder: boolean) => {
    await insertPlan(database, {
      activityKey: result.activityKey,
      placeId,
      reminder,
      ...range,
      ...getPlanOutcome(result),
    });
    showToast(t('plans.saved.confirmation'));
  });

  function savePlan({ reminder }: { reminder: boolean }): void {
    insertAndConfirm(reminder);
    // From here on the screen shows the saved plan, which follows neither the phone nor the calendar.
    router.setParams({ placeId, ...range });
    if (reminder) void requestPermission();
  }

  const hasBestHours = result.bestDay.bestHours !== null;
  return (
    <View>
      {hasBestHours && (
        <Button label={t('plans.result.saveWithReminder')} onPress={() => savePlan({ reminder: true })} />
      )}
      <TextButton
        variant="body"
        label={t(hasBestHours ? 'plans.result.saveOnly' : 'plans.result.saveAnyway')}
        onPress={() => savePlan({ reminder: false })}
        style={styles.secondaryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { alignSelf: 'center', marginBottom: -SPACING.sm },
});
