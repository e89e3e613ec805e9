import { type AlertPeriod, type AlertPhenomenon, findSevereAlert } from '../../alerts';
import { addDays, getRomeDate, getRomeInstant } from '../../time';
import type { AdviceSentenceKey } from '../catalog/today';
import { getAdviceDate } from '../wakingHours';
import type { Situation, SituationContext } from './types';

const FLOOD_PHENOMENA: AlertPhenomenon[] = ['flood', 'landslide', 'rain', 'storm'];

function getAlertKey({ level, phenomenon }: AlertPeriod): AdviceSentenceKey {
  const isRed = level === 'red';
  if (FLOOD_PHENOMENA.includes(phenomenon)) return isRed ? 'redAlertFlood' : 'orangeAlertFlood';
  if (phenomenon === 'heat') return isRed ? 'redAlertHeat' : 'orangeAlertHeat';
  if (isRed) return 'redAlert';
  return phenomenon === 'wind' ? 'orangeAlertWind' : 'orangeAlert';
}

export function findAlertSituation({ alerts = [], now }: SituationContext): Situation | null {
  const alert = findSevereAlert(alerts, now, getRomeInstant(addDays(getAdviceDate(now), 1), '00:00'));
  if (!alert) return null;
  // From 22:00 the advice date is tomorrow, but an alert in force still belongs to today.
  const dayOffset = getRomeDate(alert.validFrom) > getRomeDate(now) ? 1 : 0;
  return { sentenceKey: getAlertKey(alert), parameters: { dayOffset }, isWarning: true, alert };
}
