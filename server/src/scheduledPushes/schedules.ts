import { renderMorningTip } from '@copriti/core/morningTip';
import { FRIDAY_OUTING_SCHEDULE } from '../fridayOuting/fridayOutingSchedule';
import { FRESH_SNOW_SCHEDULE } from '../freshSnow/freshSnowSchedule';
import type { PushSchedule } from './pushSchedule';

export const PUSH_SCHEDULES: readonly PushSchedule[] = [
  { kind: 'morningTip', placeField: 'primaryPlace', renderPush: renderMorningTip },
  FRIDAY_OUTING_SCHEDULE,
  FRESH_SNOW_SCHEDULE,
];
