import { renderMorningTip } from '@copriti/core/morningTip';
import { FRIDAY_OUTING_SCHEDULE } from '../fridayOuting/fridayOutingSchedule';
import type { PushSchedule } from './pushSchedule';

export const PUSH_SCHEDULES: readonly PushSchedule[] = [
  { kind: 'morningTip', placeField: 'primaryPlace', renderPush: renderMorningTip },
  FRIDAY_OUTING_SCHEDULE,
];
