import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TownSearch } from './TownSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('places.search.title')} hasBackButton>
      <ScrollContent>
        <TownSearch autoFocus onSelect={(town) => router.replace(`/place/${town.id}`)} />
      </ScrollContent>
    </Screen>
  );
}
