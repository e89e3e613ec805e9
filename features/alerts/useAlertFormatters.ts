import { type Alert, formatAlertLevel, formatAlertPhenomenon } from '@copriti/core/alerts';
import { capitalize, getMonthName, getWeekdayName } from '@copriti/core/locale';
import {
  countDaysBetween,
  getRomeClockTime,
  getRomeDate,
  type IsoInstant,
  toEpochMs,
} from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';

interface AlertFormatters {
  formatLevel: (alert: Alert) => string;
  formatPhenomenon: (alert: Alert) => string;
  /** "from 14:00", "tomorrow" or a weekday; `null` for an alert in force. */
  formatStart: (alert: Alert) => string | null;
  /** "Today from 12:00 to 23:59". */
  formatValidity: (alert: Alert) => string;
  /** "14 April at 14:55". */
  formatIssueTime: (alert: Alert) => string;
}

export function useAlertFormatters(): AlertFormatters {
  const { t } = useTranslation();
  const { language } = useSettings();
  const now = useNow();

  function getDayOffset(instant: IsoInstant): number {
    return countDaysBetween(getRomeDate(now), getRomeDate(instant));
  }

  function formatDay(instant: IsoInstant): string {
    const dayOffset = getDayOffset(instant);
    if (dayOffset === 0) return t('alerts.today');
    return dayOffset === 1 ? t('alerts.tomorrow') : getWeekdayName(getRomeDate(instant), language, 'long');
  }

  return {
    formatLevel: (alert) => formatAlertLevel(alert, language),
    formatPhenomenon: (alert) => formatAlertPhenomenon(alert, language),

    formatStart({ validFrom }) {
      if (toEpochMs(validFrom) <= now) return null;
      if (getDayOffset(validFrom) > 0) return formatDay(validFrom);
      return t('alerts.startTime', { time: getRomeClockTime(validFrom) });
    },

    formatValidity({ validFrom, validTo }) {
      const parts = {
        fromDay: formatDay(validFrom),
        fromTime: getRomeClockTime(validFrom),
        toDay: formatDay(validTo),
        toTime: getRomeClockTime(validTo),
      };
      const isOneDay = getRomeDate(validFrom) === getRomeDate(validTo);
      return capitalize(t(isOneDay ? 'alerts.validity.oneDay' : 'alerts.validity.multiDay', parts));
    },

    formatIssueTime({ issuedAt }) {
      const date = getRomeDate(issuedAt);
      return t('alerts.issueTime', {
        day: new Date(date).getUTCDate(),
        month: getMonthName(date, language),
        time: getRomeClockTime(issuedAt),
      });
    },
  };
}
