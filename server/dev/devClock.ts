import type { Clock, EpochMs } from '@copriti/core/time';

export interface DevClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

/** A clock that reads `startTime` now and then advances with `baseClock`. */
export function createDevClock(startTime: EpochMs, baseClock: Clock): DevClock {
  let offsetMs = startTime - baseClock.getTime();
  return {
    getTime: () => baseClock.getTime() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
