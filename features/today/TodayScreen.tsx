import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { NoTownState } from '../places/NoTownState';
import { useSelectedTown } from '../places/useUserTowns';
import { getPlaceLabel } from '../places/userPlaces';
import { TodayContent } from './TodayContent';

/** The Today tab, for the selected town. */
export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const town = useSelectedTown();
  return (
    <Screen
      title={town ? getPlaceLabel(town) : t('common.tabs.today')}
      titleIcon={town?.kind === 'current' ? 'near-me' : undefined}
      leadingAction={{
        icon: 'format-list-bulleted',
        label: t('places.title'),
        onPress: () => router.navigate('/places'),
      }}
      trailingAction={{
        icon: 'magnify',
        label: t('places.search.title'),
        onPress: () => router.navigate('/search'),
      }}
    >
      {town ? <TodayContent key={town.id} place={town} /> : <NoTownState />}
    </Screen>
  );
}
