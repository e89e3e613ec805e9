import { isRadarStale } from '@copriti/core/radar';
import { type Clock, toIsoInstant } from '@copriti/core/time';
import type { IRouter } from 'express';
import { LRUCache } from 'lru-cache';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/parseInput';
import { describeJson, describeProblem } from '../http/schemas';
import type { FrameRepository } from './frameRepository';
import { imageParamsSchema, type RadarFrames, radarFramesSchema } from './frameSchema';
import { IMAGE_BOUNDS } from './imageProjection';

/** Holds the current list of frames and the one before it. */
const MAX_MEMORY_IMAGE_COUNT = 100;
const IMAGE_HEADERS = {
  'Content-Type': 'image/png',
  'Cache-Control': 'public, max-age=86400, immutable',
  // The app's map page has no origin in common with this server.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const radarFramePaths: ZodOpenApiPathsObject = {
  '/radar/frames': {
    get: {
      operationId: 'getRadarFrames',
      summary: 'The radar images of the past hour and the next 2 hours',
      responses: {
        200: describeJson('The frames', radarFramesSchema),
        429: describeProblem('The client exceeded a rate limit'),
        503: describeProblem('There is no radar frame of the past 20 minutes'),
      },
    },
  },
  '/radar/frames/{imageHash}.png': {
    get: {
      operationId: 'getRadarImage',
      summary: 'An immutable Web Mercator image, derived from Radar-DPC data (CC BY-SA 4.0)',
      requestParams: { path: imageParamsSchema },
      responses: {
        200: { description: 'The image', content: { 'image/png': {} } },
        400: describeProblem('imageHash is malformed'),
        404: describeProblem('The image is unknown or was pruned'),
        429: describeProblem('The client exceeded a rate limit'),
      },
    },
  },
};

export function addFrameRoutes(app: IRouter, clock: Clock, repository: FrameRepository): void {
  const imagesByHash = new LRUCache<string, Buffer>({ max: MAX_MEMORY_IMAGE_COUNT });

  async function getRadarFrames(): Promise<RadarFrames> {
    const observedAt = await repository.getNewestObservationTime();
    if (observedAt === null || isRadarStale(observedAt, clock.getTime())) {
      throw new HttpError(503, 'No recent radar frame is available');
    }
    const frames = await repository.listFrames(observedAt);
    return {
      observedAt: toIsoInstant(observedAt),
      bounds: IMAGE_BOUNDS,
      frames: frames.map(({ time, imageHash }) => ({
        time: toIsoInstant(time),
        kind: time > observedAt ? 'forecast' : 'observed',
        url: `/radar/frames/${imageHash}.png`,
      })),
    };
  }

  app
    .get('/radar/frames', async (_request, response) => {
      response.json(await getRadarFrames());
    })
    .get('/radar/frames/:imageHash.png', async (request, response) => {
      const { imageHash } = parseInput(imageParamsSchema, request.params);
      const image = imagesByHash.get(imageHash) ?? (await repository.readImage(imageHash));
      if (!image) throw new HttpError(404, `No radar image has imageHash ${imageHash}`);
      imagesByHash.set(imageHash, image);
      response.set({ ...IMAGE_HEADERS, ETag: `"${imageHash}"` }).send(image);
    });
}
