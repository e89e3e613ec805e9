import { renderMorningTip } from '@copriti/core/morningTip';
import type { PushSchedule } from './pushSchedule';

export const PUSH_SCHEDULES: readonly PushSchedule[] = [
  { kind: 'morningTip', placeField: 'primaryPlace', renderPush: renderMorningTip },
];
