import { formatTownPhrase } from '@copriti/core/sentences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/contexts/useSettings';
import { useUserTowns } from '../places/useUserTowns';
import { NotificationToggle } from './NotificationToggle';

export function RainSoonToggle(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [town] = useUserTowns();
  const description = town
    ? t('notifications.rainSoon.description', { townPhrase: formatTownPhrase(town.name, language) })
    : t('notifications.rainSoon.noTown');
  return <NotificationToggle kind="rainSoon" description={description} />;
}
