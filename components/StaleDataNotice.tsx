import { isCacheOld } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';
import type { CachedQuery } from '@/contexts/useCachedQuery';
import { useFormatters } from '@/contexts/useFormatters';
import { Notice } from './Notice';

/** States the age of cached data when it is old or could not be refreshed. */
export function StaleDataNotice({ query: { entry, failure } }: { query: CachedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatUpdateAge } = useFormatters();
  const now = useNow();
  if (!entry) return null;

  const isOld = isCacheOld(entry.fetchedAt, now);
  const reason = isOld ? 'old' : failure;
  if (!reason) return null;

  return (
    <Notice
      icon={failure === 'offline' ? 'cloud-off-outline' : 'history'}
      message={`${t(`common.staleReason.${reason}`)} · ${formatUpdateAge(entry.fetchedAt)}`}
      color={isOld ? 'danger' : undefined}
    />
  );
}
