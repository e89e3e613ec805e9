import { renderSentence } from '@copriti/core/sentences';
import type { CalendarDate } from '@copriti/core/time';
import { type NoTripAdvice, TRIP_CATALOG } from '@copriti/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useSettings } from '@/contexts/useSettings';

interface NoTripStateProps {
  advice: NoTripAdvice;
  onSelectDate: (date: CalendarDate) => void;
}

export function NoTripState({
  advice: { headline, suggestion, betterDate },
  onSelectDate,
}: NoTripStateProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <EmptyState
      expression="worried"
      title={renderSentence(TRIP_CATALOG, headline, settings)}
      message={renderSentence(TRIP_CATALOG, suggestion, settings)}
      action={
        betterDate ? { label: t('trips.showBetterDay'), onPress: () => onSelectDate(betterDate) } : undefined
      }
    />
  );
}
