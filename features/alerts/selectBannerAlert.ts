import { type Alert, findSevereAlert } from '@copriti/core/alerts';
import { addDays, type EpochMs, getRomeDate, getRomeInstant } from '@copriti/core/time';

/**
 * The first of `alerts`, which are sorted by level. A regional warning for a later day may not concern the
 * town at all, so today's orange or red alert takes precedence over it.
 */
export function selectBannerAlert(alerts: readonly Alert[], now: EpochMs): Alert | undefined {
  const [highestAlert] = alerts;
  if (highestAlert?.source !== 'meteoalarm') return highestAlert;
  return findSevereAlert(alerts, now, getRomeInstant(addDays(getRomeDate(now), 1), '00:00')) ?? highestAlert;
}
