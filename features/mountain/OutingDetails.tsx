import { formatDecimal } from '@copriti/core/locale';
import { canRuleOutHazards, getTrailCondition, getWindLevel, type Outing } from '@copriti/core/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { LabeledValue, LabeledValueGrid } from '@/components/LabeledValue';
import { useFormatters } from '@/contexts/useFormatters';
import { useSettings } from '@/contexts/useSettings';
import { formatSnowDepth } from '../snow/snowAmounts';

interface OutingProps {
  outing: Outing;
}

function RidgeWindValue({ outing }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const label = t('mountain.wind.title');
  const level = getWindLevel(outing.maxGustKmh);
  const isDangerous = level === 'dangerous';
  if (!isDangerous && !canRuleOutHazards(outing))
    return <LabeledValue label={label} value={t('mountain.unknown')} />;
  return (
    <LabeledValue
      label={label}
      value={formatSpeed(outing.maxGustKmh)}
      valueColor={isDangerous ? 'danger' : undefined}
      valueIcon={isDangerous && <Icon name="alert" size={20} color="danger" />}
      note={t(`mountain.wind.${level}`)}
    />
  );
}

function TemperatureValue({ outing }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const min = formatTemperature(outing.minTempC);
  const max = formatTemperature(outing.maxTempC);
  return (
    <LabeledValue
      label={t('mountain.temperature.title')}
      value={min === max ? min : t('mountain.temperature.range', { min, max })}
      note={t('mountain.temperature.feelsLike', { temperature: formatTemperature(outing.minFeelsC) })}
    />
  );
}

function TrailValue({ outing }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { precipitation, snowDepthM } = outing.trail;
  const label = t('mountain.trail.title');
  const condition = getTrailCondition(outing.trail);
  if (condition === 'unknown' || (condition === 'dry' && !canRuleOutHazards(outing))) {
    return <LabeledValue label={label} value={t('mountain.unknown')} />;
  }

  const notes = [
    snowDepthM === null && t('mountain.trail.unknownSnow'),
    snowDepthM && t('mountain.trail.snow', { depth: formatSnowDepth(snowDepthM) }),
    precipitation.isComplete &&
      t('mountain.trail.precipitation', { amount: formatDecimal(precipitation.amount, language, 1) }),
  ];
  return (
    <LabeledValue
      label={label}
      value={t(`mountain.trail.${condition}`)}
      valueColor={condition === 'icy' ? 'danger' : undefined}
      note={notes.filter(Boolean).join('\n')}
    />
  );
}

function ViewValue({ outing }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const { view } = outing;
  const label = t('mountain.view.title');
  if (!view || !canRuleOutHazards(outing))
    return <LabeledValue label={label} value={t('mountain.unknown')} />;
  return (
    <LabeledValue
      label={label}
      value={t(view.isLikely ? 'mountain.view.likely' : 'mountain.view.unlikely')}
      note={t('mountain.view.cloud', { cloudPct: view.cloudPct })}
    />
  );
}

export function OutingDetails({ outing }: OutingProps): ReactNode {
  return (
    <LabeledValueGrid>
      <RidgeWindValue outing={outing} />
      <TemperatureValue outing={outing} />
      <TrailValue outing={outing} />
      <ViewValue outing={outing} />
    </LabeledValueGrid>
  );
}
