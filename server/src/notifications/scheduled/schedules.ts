import { renderOutingPush } from '@copriti/core/activities';
import { renderMorningTip } from '@copriti/core/morningTip';
import { FRESH_SNOW_PUSH_TIME, renderFreshSnowPush } from '@copriti/core/snow';
import { addDays } from '@copriti/core/time';
import type { PushSchedule } from './pushSchedule';

const FRIDAY_INDEX = 5;

export const PUSH_SCHEDULES: readonly PushSchedule[] = [
  { kind: 'morningTip', placeField: 'primaryPlace', renderPush: renderMorningTip },
  {
    kind: 'fridayOuting',
    placeField: 'outingPlace',
    sendTime: '18:00',
    weekdayIndex: FRIDAY_INDEX,
    renderPush(input, locale) {
      const saturday = addDays(input.date, 1);
      const text = renderOutingPush({ ...input, date: saturday }, locale);
      return text && { ...text, date: saturday };
    },
  },
  {
    kind: 'freshSnow',
    placeField: 'snowPlace',
    sendTime: FRESH_SNOW_PUSH_TIME,
    renderPush: renderFreshSnowPush,
  },
];
