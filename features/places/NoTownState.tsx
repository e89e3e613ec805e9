import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { useFollowMe } from '../location/useFollowMe';

/** The content of a tab while the user has no town. It says why follow me supplies none. */
export function NoTownState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useFollowMe();
  const keyPrefix =
    status === 'locating' || status === 'outsideItaly' || status === 'unavailable'
      ? (`places.noPosition.${status}` as const)
      : 'places.empty';

  return (
    <ScrollContent>
      <EmptyState
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
        expression={status === 'unavailable' ? 'worried' : 'happy'}
        action={{ label: t('places.search.placeholder'), onPress: () => router.navigate('/search') }}
      />
    </ScrollContent>
  );
}
