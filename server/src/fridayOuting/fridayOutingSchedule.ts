import { renderOutingPush } from '@copriti/core/activities';
import { addDays } from '@copriti/core/time';
import type { PushSchedule } from '../scheduledPushes/pushSchedule';

const FRIDAY_INDEX = 5;

export const FRIDAY_OUTING_SCHEDULE: PushSchedule = {
  kind: 'fridayOuting',
  placeField: 'outingPlace',
  sendTime: '18:00',
  weekdayIndex: FRIDAY_INDEX,
  renderPush(input, locale) {
    const saturday = addDays(input.date, 1);
    const text = renderOutingPush({ ...input, date: saturday }, locale);
    return text && { ...text, date: saturday };
  },
};
