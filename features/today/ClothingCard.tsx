import type { Advice } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceCard } from './AdviceCard';

export function ClothingCard({ advice }: { advice: Advice }): ReactNode {
  const { t } = useTranslation();
  const { clothingLevel, needsWindproof, needsLayers } = advice;

  function getDetail(): string {
    if (needsWindproof && needsLayers) return t('today.clothing.layersAndWindproof');
    if (needsWindproof) return t('today.clothing.windproof');
    if (needsLayers) return t('today.clothing.layers');
    return t(`today.clothing.details.${clothingLevel}`);
  }

  return (
    <AdviceCard
      icon="hanger"
      title={t(advice.isForTomorrow ? 'today.clothing.tomorrowTitle' : 'today.clothing.title')}
      answer={t(`today.clothing.levels.${clothingLevel}`)}
      detail={getDetail()}
    />
  );
}
