import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { useNow } from '@/contexts/NowContext';
import { NoTownState } from '../places/NoTownState';
import { useSelectedTown } from '../places/useUserTowns';
import { SunnyTripView } from '../trips/SunnyTripView';
import { ActivitiesView } from './ActivitiesView';
import { hasPlanEnded } from './planRange';
import { usePlans } from './usePlans';

const VIEWS = ['activities', 'trip'] as const;

export function PlansScreen({ view }: { view: (typeof VIEWS)[number] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const town = useSelectedTown();
  const hasActivePlan = usePlans()?.some((plan) => !hasPlanEnded(plan, now));
  const activitiesView = town ? <ActivitiesView town={town} /> : <NoTownState />;

  return (
    <Screen
      title={t('common.tabs.plans')}
      trailingAction={{
        icon: hasActivePlan ? 'bell-badge-outline' : 'bell-outline',
        label: t('plans.saved.title'),
        onPress: () => router.navigate('/saved-plans'),
      }}
    >
      <ViewSwitcher
        views={VIEWS.map((value) => ({ value, label: t(`plans.views.${value}`) }))}
        selectedView={view}
      />
      {view === 'trip' ? <SunnyTripView /> : activitiesView}
    </Screen>
  );
}
