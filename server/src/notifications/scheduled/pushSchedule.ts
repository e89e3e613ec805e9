import type { AlertPeriod } from '@copriti/core/alerts';
import type { Forecast } from '@copriti/core/forecast';
import type { Locale } from '@copriti/core/locale';
import type { PushData, PushText, SubscribedPlace } from '@copriti/core/notifications';
import type { CalendarDate, ClockTime, EpochMs } from '@copriti/core/time';

export interface ScheduledPushInput {
  place: SubscribedPlace;
  /** Under 6 hours old. */
  forecast: Forecast;
  alerts: readonly AlertPeriod[];
  /** `false` when an alert source is not current. */
  areAlertsChecked: boolean;
  /** The date on which the push is due. */
  date: CalendarDate;
  now: EpochMs;
}

/** A push that a device gets at most once per date. */
export interface PushSchedule {
  /** Also the name of the subscription's toggle. */
  kind: 'morningTip' | 'fridayOuting' | 'freshSnow';
  placeField: 'primaryPlace' | 'outingPlace' | 'snowPlace';
  /** Without it, each user's `morningTime`. */
  sendTime?: ClockTime;
  /** 0 is Sunday. Without it, every day. */
  weekdayIndex?: number;
  /** `null` when there is nothing to say. A `date` is added to the push's data. */
  renderPush: (input: ScheduledPushInput, locale: Locale) => (PushText & Pick<PushData, 'date'>) | null;
}
