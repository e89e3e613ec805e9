import { z } from 'zod';
import { IMAGE_HASH_LENGTH } from './frameRepository';

export const imageParamsSchema = z.object({ imageHash: z.hex().length(IMAGE_HASH_LENGTH) });

const frameSchema = z
  .object({
    time: z.iso.datetime(),
    kind: z.enum(['observed', 'forecast']),
    url: z.string().describe("The path of the frame's image on this server"),
  })
  .meta({ id: 'RadarFrame' });

export const radarFramesSchema = z
  .object({
    observedAt: z.iso.datetime().describe('The time of the newest observed frame'),
    bounds: z
      .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
      .describe('The outer edges of every image, in degrees'),
    frames: z
      .array(frameSchema)
      .describe('Ascending, 5 minutes apart. A frame that was not published is absent'),
  })
  .meta({ id: 'RadarFrames' });

export type RadarFrames = z.output<typeof radarFramesSchema>;
