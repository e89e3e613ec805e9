import { DIALECT_CODES, LANGUAGES, UNIT_SYSTEMS } from '@copriti/core/locale';
import type { PushPreferences, SubscribedPlace } from '@copriti/core/notifications';
import { PLACE_KINDS } from '@copriti/core/places';
import { z } from 'zod';
import { forecastPointSchema } from '../../http/schemas';
import { PUSH_PLATFORMS } from '../pushSender';

const pushTokenSchema = z
  .string()
  .max(4096)
  .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces');

// MySQL rejects a JSON value that holds a lone surrogate.
const textSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => !/\p{Surrogate}/u.test(text), 'Expected well-formed Unicode');

const placeSchema = forecastPointSchema
  .extend({ id: textSchema.max(100), kind: z.enum(PLACE_KINDS), name: textSchema.max(200) })
  .meta({ id: 'SubscribedPlace' }) satisfies z.ZodType<SubscribedPlace>;

export const subscriptionKeySchema = z.object({ pushToken: pushTokenSchema });

export const subscriptionSchema = subscriptionKeySchema
  .extend({
    previousPushToken: pushTokenSchema
      .optional()
      .describe('The token that pushToken replaces. Its subscription is erased and its cooldown inherited'),
    platform: z.enum(PUSH_PLATFORMS),
    language: z.enum(LANGUAGES),
    dialectCode: z.enum(DIALECT_CODES).nullable(),
    units: z.enum(UNIT_SYSTEMS),
    rainSoon: z.boolean(),
    alerts: z.boolean(),
    morningTip: z.boolean(),
    morningTime: z.iso.time({ precision: -1 }).describe('HH:mm in Europe/Rome'),
    fridayOuting: z.boolean(),
    freshSnow: z.boolean(),
    primaryPlace: placeSchema,
    outingPlace: placeSchema.nullable(),
    snowPlace: placeSchema.nullable(),
  })
  .meta({ id: 'Subscription' }) satisfies z.ZodType<PushPreferences>;

export type Subscription = z.output<typeof subscriptionSchema>;
