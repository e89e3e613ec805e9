import type { Advice } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceCard } from './AdviceCard';
import { useFormatHourRange } from './useFormatHourRange';

export function UmbrellaCard({ advice }: { advice: Advice }): ReactNode {
  const { t } = useTranslation();
  const formatHourRange = useFormatHourRange();
  return (
    <AdviceCard
      icon={advice.umbrella ? 'umbrella' : 'umbrella-closed-variant'}
      title={t(advice.isForTomorrow ? 'today.umbrella.tomorrowTitle' : 'today.umbrella.title')}
      answer={t(advice.umbrella ? 'common.yes' : 'common.no')}
      detail={advice.rainPeriod ? formatHourRange(advice.rainPeriod) : t('today.umbrella.notNeeded')}
      isHighlighted={advice.umbrella}
    />
  );
}
