import { capitalize, getWeekdayName } from '@copriti/core/locale';
import { type CalendarDate, countDaysBetween, getRomeDate } from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';

/** Both give "today", "tomorrow" or the weekday. */
interface DayNames {
  /** In the letter case used inside a sentence. */
  formatDay: (date: CalendarDate) => string;
  formatDayTitle: (date: CalendarDate) => string;
}

export function useDayNames(): DayNames {
  const { t } = useTranslation();
  const { language } = useSettings();
  const today = getRomeDate(useNow());

  function formatDay(date: CalendarDate): string {
    const relativeNames = [t('common.today.long'), t('common.tomorrow')];
    return (
      relativeNames[countDaysBetween(today, date)]?.toLowerCase() ?? getWeekdayName(date, language, 'long')
    );
  }
  return { formatDay, formatDayTitle: (date) => capitalize(formatDay(date)) };
}
