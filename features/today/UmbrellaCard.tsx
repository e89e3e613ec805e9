import type { Advice, AdviceInput } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceCard } from './AdviceCard';
import { useFormatHourRange } from './useFormatHourRange';

export interface UmbrellaCardProps extends Pick<AdviceInput, 'imminentRain'> {
  advice: Advice;
}

export function UmbrellaCard({ advice, imminentRain }: UmbrellaCardProps): ReactNode {
  const { t } = useTranslation();
  const formatHourRange = useFormatHourRange();
  const isForTomorrow = advice.isForTomorrow && !imminentRain;

  function getDetail(): string {
    if (imminentRain?.minutesUntilStart === 0) return t('nowcast.umbrella.now');
    if (imminentRain) return t('nowcast.umbrella.soon', { count: imminentRain.minutesUntilStart });
    return advice.rainPeriod ? formatHourRange(advice.rainPeriod) : t('today.umbrella.notNeeded');
  }

  return (
    <AdviceCard
      icon={advice.umbrella ? 'umbrella' : 'umbrella-closed-variant'}
      title={t(isForTomorrow ? 'today.umbrella.tomorrowTitle' : 'today.umbrella.title')}
      answer={t(advice.umbrella ? 'common.yes' : 'common.no')}
      detail={getDetail()}
      isHighlighted={advice.umbrella}
    />
  );
}
