import type { Language } from '../locale';
import type { PushText } from '../notifications';
import { getRomeDate } from '../time';
import { formatAlertLevel, formatAlertPhenomenon } from './alertWording';
import { renderAlertSentence } from './catalog';
import type { Alert } from './types';

/** Alerts from one source, the highest level first. */
export type AlertGroup = readonly [Alert, ...Alert[]];

function isSimultaneous(left: Alert, right: Alert): boolean {
  return left.level === right.level && left.validFrom === right.validFrom && left.validTo === right.validTo;
}

/** Names the weekday, since "tomorrow" would be wrong in a notification that is read after midnight. */
function renderPeriod({ validFrom, validTo }: Alert, phenomena: string, language: Language): string {
  const fromDate = getRomeDate(validFrom);
  const toDate = getRomeDate(validTo);
  const parameters = { phenomena, validFrom, validTo, fromDate, toDate };
  return renderAlertSentence(fromDate === toDate ? 'oneDayPeriod' : 'multiDayPeriod', language, parameters);
}

/** Describes `alert` and those simultaneous with it. The level is named only where it differs from the title's. */
function renderLine(alert: Alert, alerts: AlertGroup, language: Language): string {
  const phenomena = alerts
    .filter((other) => isSimultaneous(alert, other))
    .map((other) => formatAlertPhenomenon(other, language))
    .join(', ');
  if (alert.level === alerts[0].level) return renderPeriod(alert, phenomena, language);

  const parameters = { levelName: formatAlertLevel(alert, language), phenomena };
  return renderPeriod(alert, renderAlertSentence('lowerLevelPhenomena', language, parameters), language);
}

export function renderAlertPush(alerts: AlertGroup, placeName: string, language: Language): PushText {
  const [highestAlert] = alerts;
  const levelName = formatAlertLevel(highestAlert, language);
  const lines = alerts
    .filter((alert) => alerts.find((other) => isSimultaneous(alert, other)) === alert)
    .map((alert) => renderLine(alert, alerts, language));
  return {
    title: renderAlertSentence('pushTitle', language, { levelName, placeName }),
    body: [...lines, renderAlertSentence(`${highestAlert.source}.credit`, language)].join('\n'),
  };
}
