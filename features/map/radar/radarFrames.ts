import { findMinBy } from '@copriti/core/collections';
import { NO_COVERAGE_COLOR } from '@copriti/core/radar';
import { type EpochMs, toEpochMs } from '@copriti/core/time';
import type { Services } from '@/services/Services';
import { type ApiSchemas, getResponseData } from '@/services/api/apiClient';
import type { RadarOverlay } from '../mapMessages';

export interface RadarFrame extends Omit<ApiSchemas['RadarFrame'], 'time'> {
  time: EpochMs;
}

interface RadarFrames extends Omit<ApiSchemas['RadarFrames'], 'frames'> {
  frames: RadarFrame[];
}

/** The past hour and the next two, ascending, with absolute image URLs. */
export async function getRadarFrames({
  api,
  apiUrl,
}: Pick<Services, 'api' | 'apiUrl'>): Promise<RadarFrames> {
  const response = await getResponseData(api.GET('/radar/frames'));
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    ...response,
    frames: response.frames.map(({ time, kind, url }) => ({
      time: toEpochMs(time),
      kind,
      url: baseUrl + url,
    })),
  };
}

export function findNearestFrame(frames: readonly RadarFrame[], time: EpochMs): RadarFrame | undefined {
  return findMinBy(frames, (frame) => Math.abs(frame.time - time));
}

/** Shows `frame`, and preloads in the order in which playback continues from it. */
export function createOverlay({ bounds, frames }: RadarFrames, frame: RadarFrame): RadarOverlay {
  const index = frames.indexOf(frame);
  const preloadUrls = [...frames.slice(index), ...frames.slice(0, index)].map(({ url }) => url);
  return { bounds, noCoverageColor: NO_COVERAGE_COLOR, url: frame.url, preloadUrls };
}
