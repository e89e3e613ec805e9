import { getSkiDayQuality, type SkiDay, type SnowReport } from '@copriti/core/snow';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/theme';
import { formatSnowDepth, formatSnowfall, isMeasurableSnowfall } from './snowAmounts';

interface SnowAmount {
  key: 'fresh' | 'depth';
  value: string;
  color: ColorName;
}

interface SnowTexts {
  formatAmounts: (report: SnowReport) => SnowAmount[];
  /** Why a day is good or bad for skiing. */
  formatReason: (skiDay: SkiDay) => string;
}

export function useSnowTexts(): SnowTexts {
  const { t } = useTranslation();
  const unknownAmount = { value: t('mountain.unknown'), color: 'textSecondary' } as const;
  return {
    formatAmounts: ({ freshSnowCm, snowDepthM }) => [
      freshSnowCm === null
        ? { key: 'fresh', ...unknownAmount }
        : {
            key: 'fresh',
            value: formatSnowfall(freshSnowCm),
            color: isMeasurableSnowfall(freshSnowCm) ? 'rain' : 'text',
          },
      snowDepthM === null
        ? { key: 'depth', ...unknownAmount }
        : { key: 'depth', value: formatSnowDepth(snowDepthM), color: 'text' },
    ],
    formatReason: (skiDay) => t(`snow.reasons.${skiDay.exclusion ?? getSkiDayQuality(skiDay)}`),
  };
}
