import { getReliability } from '@copriti/core/advice';
import type { Day, Hour } from '@copriti/core/forecast';
import { getCompassPoint } from '@copriti/core/locale';
import { getRomeClockTime } from '@copriti/core/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledValue, LabeledValueGrid } from '@/components/LabeledValue';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { ReliabilityIcon } from '../forecast/ReliabilityIcon';
import { ReliabilitySheet } from '../forecast/ReliabilitySheet';

export function DayDetails({ hour, day }: { hour: Hour; day: Day }): ReactNode {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const [isReliabilityExplained, setIsReliabilityExplained] = useState(false);
  const reliability = getReliability(day, useNow());
  const direction = t(`forecast.compass.${getCompassPoint(hour.windDirDeg)}`);

  return (
    <>
      <LabeledValueGrid>
        <LabeledValue
          label={t('forecast.wind.title')}
          value={t('forecast.wind.value', { speed: formatSpeed(hour.windKmh), direction })}
          note={t('forecast.wind.gusts', { speed: formatSpeed(hour.gustKmh) })}
        />
        <LabeledValue
          label={t('forecast.reliability.title')}
          value={t(`forecast.reliability.levels.${reliability}`)}
          valueIcon={<ReliabilityIcon reliability={reliability} />}
          note={t('forecast.reliability.modelCount', { count: day.modelCount })}
          onPress={() => setIsReliabilityExplained(true)}
        />
        <LabeledValue label={t('forecast.sunrise')} value={getRomeClockTime(day.sunrise)} />
        <LabeledValue label={t('forecast.sunset')} value={getRomeClockTime(day.sunset)} />
      </LabeledValueGrid>
      {isReliabilityExplained && (
        <ReliabilitySheet reliability={reliability} onClose={() => setIsReliabilityExplained(false)} />
      )}
    </>
  );
}
