import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';

/** The content of a tab while the user has no town. */
export function NoTownState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollContent>
      <EmptyState
        title={t('places.empty.title')}
        message={t('places.empty.message')}
        action={{ label: t('places.search.placeholder'), onPress: () => router.push('/search') }}
      />
    </ScrollContent>
  );
}
