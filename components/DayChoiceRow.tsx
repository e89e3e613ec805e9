import { listForecastDates } from '@copriti/core/forecast';
import type { CalendarDate } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { ChoiceRow } from './Choices';

interface DayChoiceRowProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Replaces "Today". */
  todayLabel?: string;
}

/** A choice among the seven days of the forecast. */
export function DayChoiceRow({ selectedDate, onSelect, todayLabel }: DayChoiceRowProps): ReactNode {
  const { formatDayName } = useFormatters();
  const choices = listForecastDates(useNow()).map((date, index) => ({
    value: date,
    label: index === 0 && todayLabel ? todayLabel : formatDayName(date, 'short'),
  }));
  return <ChoiceRow variant="body" choices={choices} selectedValue={selectedDate} onSelect={onSelect} />;
}
