import type { Advice } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RainOutlook } from '../nowcast/rainOutlook';
import { AdviceCard } from './AdviceCard';
import { useFormatHourRange } from './useFormatHourRange';

export interface UmbrellaCardProps {
  advice: Advice;
  rainOutlook: RainOutlook | null;
}

export function UmbrellaCard({ advice, rainOutlook }: UmbrellaCardProps): ReactNode {
  const { t } = useTranslation();
  const formatHourRange = useFormatHourRange();
  const imminentRain = rainOutlook?.imminentRain;
  const isForTomorrow = advice.isForTomorrow && !imminentRain;

  function getDetail(): string {
    if (imminentRain?.minutesUntilStart === 0) return t('nowcast.umbrella.now');
    if (imminentRain) return t('nowcast.umbrella.soon', { count: imminentRain.minutesUntilStart });
    if (advice.umbrellaPeriod) return formatHourRange(advice.umbrellaPeriod);
    return t(rainOutlook && !isForTomorrow ? 'nowcast.umbrella.notYet' : 'today.umbrella.notNeeded');
  }

  return (
    <AdviceCard
      icon={advice.umbrella ? 'umbrella' : 'umbrella-outline'}
      title={t(isForTomorrow ? 'today.umbrella.tomorrowTitle' : 'today.umbrella.title')}
      answer={t(advice.umbrella ? 'common.yes' : 'common.no')}
      detail={getDetail()}
      isHighlighted={advice.umbrella}
    />
  );
}
