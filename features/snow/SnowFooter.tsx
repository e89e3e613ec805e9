import type { IsoInstant } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { AvalancheBulletins } from './AvalancheBulletins';

export function SnowFooter({ fetchedAt }: { fetchedAt: IsoInstant }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon="information-outline" message={t('snow.estimateNote')} />
      <AvalancheBulletins />
      <ForecastFooter fetchedAt={fetchedAt} />
    </>
  );
}
