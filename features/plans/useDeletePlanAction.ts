import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '@/components/IconButton';
import { useShowToast } from '@/contexts/ToastContext';
import { deletePlan, type Plan } from './planRepository';
import { usePlanMutation } from './usePlans';

export function useDeletePlanAction(): (plan: Plan) => IconButtonProps {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteAndConfirm = usePlanMutation(async (database, planId: number) => {
    await deletePlan(database, planId);
    showToast(t('plans.saved.deleted'));
  });

  return ({ id, activityKey }) => ({
    icon: 'trash-can-outline',
    label: t('plans.saved.delete', { activity: t(`plans.activities.${activityKey}`) }),
    onPress: () => deleteAndConfirm(id),
  });
}
