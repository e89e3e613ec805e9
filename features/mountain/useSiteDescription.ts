import type { Place } from '@copriti/core/places';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/useSettings';
import { formatElevation } from './formatElevation';
import { isOutingKind } from './outingKinds';

/** "Peak · 2,912 m · Gran Sasso". It names the massif, because a site's province is only an estimate. */
export function useSiteDescription(site: Place & { massif?: string | null }): string {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { placeCatalog } = useServices();
  // A saved site does not store its massif.
  const { data: massif } = useQuery({
    queryKey: ['massif', site.id],
    queryFn: async () => (await placeCatalog.getPlace(site.id))?.massif ?? null,
    initialData: site.massif,
  });
  const kindName = isOutingKind(site.kind) && t(`mountain.kinds.${site.kind}`);
  return [kindName, formatElevation(site.elevationM, language), massif].filter(Boolean).join(' · ');
}
