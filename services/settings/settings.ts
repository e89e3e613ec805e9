import { DIALECT_CODES, type Language, LANGUAGES, type Locale, UNIT_SYSTEMS } from '@copriti/core/locale';
import type { NotificationPrefs } from '@copriti/core/notifications';
import type { Place } from '@copriti/core/places';
import { z } from 'zod/v3';
import { clockTimeSchema } from '../timeSchemas';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export interface Settings extends Locale {
  isOnboarded: boolean;
  theme: (typeof THEME_SETTINGS)[number];
  /** The place that the Today tab shows; `null` for the primary place. */
  selectedPlaceId: string | null;
  followMe: boolean;
  /** The last known follow-me position; `null` before the first fix and outside Italy. */
  currentPlace: Place | null;
  notificationPrefs: NotificationPrefs;
}

const currentPlaceSchema = z.object({
  id: z.string(),
  kind: z.literal('current'),
  name: z.string(),
  province: z.string(),
  region: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number(),
});

const notificationPrefsSchema = z.object({
  rainSoon: z.boolean().catch(true),
  alerts: z.boolean().catch(true),
  morningTip: z.boolean().catch(true),
  morningTime: clockTimeSchema.catch('07:00'),
  fridayOuting: z.boolean().catch(false),
  outingPlaceId: z.string().nullable().catch(null),
  freshSnow: z.boolean().catch(false),
  snowPlaceId: z.string().nullable().catch(null),
});

/** A missing or invalid field takes its default and leaves the other fields intact. */
export function parseSettings(value: unknown, defaultLanguage: Language): Settings {
  const schema = z.object({
    isOnboarded: z.boolean().catch(false),
    language: z.enum(LANGUAGES).catch(defaultLanguage),
    dialectCode: z.enum(DIALECT_CODES).nullable().catch(null),
    units: z.enum(UNIT_SYSTEMS).catch('metric'),
    theme: z.enum(THEME_SETTINGS).catch('system'),
    selectedPlaceId: z.string().nullable().catch(null),
    followMe: z.boolean().catch(false),
    currentPlace: currentPlaceSchema.nullable().catch(null),
    notificationPrefs: notificationPrefsSchema.catch(() => notificationPrefsSchema.parse({})),
  });
  return schema.safeParse(value).data ?? schema.parse({});
}

/** The first of the phone's `languageCodes` that the app speaks, otherwise English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
