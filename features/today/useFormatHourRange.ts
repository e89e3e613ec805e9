import type { HourRun } from '@copriti/core/forecast';
import { getRomeHour, toEpochMs } from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';

/** "from 15 to 19", or "from now until 19" once the range has begun. For waking hours only. */
export function useFormatHourRange(): (range: Pick<HourRun, 'start' | 'end'>) => string {
  const { t } = useTranslation();
  const now = useNow();
  return ({ start, end }) =>
    toEpochMs(start) <= now
      ? t('today.hourRange.fromNow', { end: getRomeHour(end) })
      : t('today.hourRange.later', { start: getRomeHour(start), end: getRomeHour(end) });
}
