import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { type EpochMs, floorInstant, SECOND_MS } from '@copriti/core/time';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useNow } from '@/contexts/NowContext';
import { findNearestFrame, type RadarFrame } from './radarFrames';

const FRAME_DURATION_MS = 200;
/** The duration of the last frame of the loop, and of every frame with reduced motion. */
const LONG_FRAME_DURATION_MS = SECOND_MS;

/** A `time` of `null` follows the present. */
const INITIAL_STATE: { time: EpochMs | null; isPlaying: boolean } = { time: null, isPlaying: false };

export interface Playback {
  frames: readonly RadarFrame[];
  frame: RadarFrame;
  /** The start of the 5-minute step in progress. */
  presentTime: EpochMs;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Also pauses. */
  selectFrame: (frame: RadarFrame) => void;
}

/**
 * Advances only from a frame whose image is on screen (`shownUrl`), so a slow connection skips none.
 * Without `frames` it returns `null`, and starts again paused at the present.
 */
export function usePlayback(frames: readonly RadarFrame[], shownUrl: string | null): Playback | null {
  const presentTime = floorInstant(useNow(), NOWCAST_STEP_MS);
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState(INITIAL_STATE);
  if (frames.length === 0 && state !== INITIAL_STATE) setState(INITIAL_STATE);

  const frame = findNearestFrame(frames, state.time ?? presentTime);
  const isAdvancing = state.isPlaying && frame?.url === shownUrl;

  useEffect(() => {
    if (!isAdvancing) return;
    const nextFrame = frames[frames.indexOf(frame) + 1];
    const timeoutId = setTimeout(
      () => setState({ time: (nextFrame ?? frames[0] ?? frame).time, isPlaying: true }),
      nextFrame && !isMotionReduced ? FRAME_DURATION_MS : LONG_FRAME_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isAdvancing, frames, frame, isMotionReduced]);

  if (!frame) return null;
  return {
    frames,
    frame,
    presentTime,
    isPlaying: state.isPlaying,
    togglePlayback: () => setState({ ...state, isPlaying: !state.isPlaying }),
    selectFrame: ({ time }) => setState({ time: time === presentTime ? null : time, isPlaying: false }),
  };
}
