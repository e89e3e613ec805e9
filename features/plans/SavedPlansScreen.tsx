import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNow } from '@/contexts/NowContext';
import { useForecast } from '../forecast/useForecast';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { usePlace } from '../places/usePlace';
import { SavedPlanRow } from './SavedPlanRow';
import { hasPlanEnded } from './planRange';
import type { Plan } from './planRepository';
import { usePlans } from './usePlans';

/** `PlanSync` refreshes the forecasts of all plans together, so the age of one stands for all. */
function StaleForecastNotice({ place }: { place: Place }): ReactNode {
  return <StaleDataNotice query={useForecast(place)} />;
}

function PlanSection({ label, plans }: { label: string; plans: readonly Plan[] }): ReactNode {
  if (plans.length === 0) return null;
  return (
    <View>
      <SectionLabel label={label} />
      {plans.map((plan) => (
        <SavedPlanRow key={plan.id} plan={plan} />
      ))}
    </View>
  );
}

export function SavedPlansScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const plans = usePlans();
  const activePlans = plans?.filter((plan) => !hasPlanEnded(plan, now)) ?? [];
  const endedPlans = plans?.filter((plan) => hasPlanEnded(plan, now)).toReversed() ?? [];
  const nextPlace = usePlace(activePlans[0]?.placeId ?? null);

  return (
    <Screen title={t('plans.saved.title')} hasBackButton>
      <ScrollContent isRefreshable>
        {nextPlace && <StaleForecastNotice place={nextPlace} />}
        {activePlans.some((plan) => plan.reminder) && <PermissionNotice />}
        <PlanSection label={t('plans.saved.upcoming')} plans={activePlans} />
        <PlanSection label={t('plans.saved.past')} plans={endedPlans} />
        {plans?.length === 0 && (
          <EmptyState
            title={t('plans.saved.emptyTitle')}
            message={t('plans.saved.emptyMessage')}
            action={{
              label: t('plans.saved.emptyAction'),
              onPress: () => router.dismissTo('/plans?view=activities'),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
