import { FRESH_SNOW_PUSH_TIME, renderFreshSnowPush } from '@copriti/core/snow';
import type { PushSchedule } from '../scheduledPushes/pushSchedule';

export const FRESH_SNOW_SCHEDULE: PushSchedule = {
  kind: 'freshSnow',
  placeField: 'snowPlace',
  sendTime: FRESH_SNOW_PUSH_TIME,
  renderPush: renderFreshSnowPush,
};
