export const ACTIVITY_KEYS = [
  'dogWalk',
  'walk',
  'running',
  'cycling',
  'laundry',
  'playground',
  'gardening',
  'sunset',
  'stargazing',
  'dayTrip',
  'picnic',
  'hiking',
  'motorbike',
  'beach',
  'skiing',
] as const;
export type ActivityKey = (typeof ACTIVITY_KEYS)[number];

export type TimeWindow = 'waking' | 'day' | 'sunset' | 'night';

/** Limits are inclusive, in %, °C and km/h. */
export interface ActivityRules {
  window: TimeWindow;
  /** The consecutive passing hours that a good verdict requires. */
  minDryHours: number;
  maxPrecipProb: number;
  minTemp: number;
  maxTemp: number;
  maxWind: number;
  needsDark?: boolean;
  needsClearSky?: boolean;
  needsSnow?: boolean;
  allowsFog?: boolean;
}

export const ACTIVITIES: Record<ActivityKey, ActivityRules> = {
  dogWalk: {
    window: 'waking',
    minDryHours: 1,
    maxPrecipProb: 30,
    minTemp: -5,
    maxTemp: 29,
    maxWind: 40,
    allowsFog: true,
  },
  walk: {
    window: 'waking',
    minDryHours: 2,
    maxPrecipProb: 20,
    minTemp: 2,
    maxTemp: 30,
    maxWind: 30,
    allowsFog: true,
  },
  running: {
    window: 'waking',
    minDryHours: 1,
    maxPrecipProb: 30,
    minTemp: 0,
    maxTemp: 27,
    maxWind: 30,
    allowsFog: true,
  },
  cycling: { window: 'day', minDryHours: 3, maxPrecipProb: 20, minTemp: 6, maxTemp: 31, maxWind: 25 },
  laundry: { window: 'day', minDryHours: 6, maxPrecipProb: 15, minTemp: 8, maxTemp: 50, maxWind: 35 },
  playground: { window: 'day', minDryHours: 2, maxPrecipProb: 20, minTemp: 6, maxTemp: 30, maxWind: 25 },
  gardening: { window: 'day', minDryHours: 2, maxPrecipProb: 30, minTemp: 6, maxTemp: 30, maxWind: 30 },
  sunset: {
    window: 'sunset',
    minDryHours: 1,
    maxPrecipProb: 20,
    minTemp: -10,
    maxTemp: 40,
    maxWind: 40,
    needsClearSky: true,
  },
  stargazing: {
    window: 'night',
    minDryHours: 2,
    maxPrecipProb: 20,
    minTemp: -10,
    maxTemp: 35,
    maxWind: 30,
    needsDark: true,
    needsClearSky: true,
  },
  dayTrip: { window: 'day', minDryHours: 6, maxPrecipProb: 20, minTemp: 2, maxTemp: 34, maxWind: 35 },
  picnic: { window: 'day', minDryHours: 3, maxPrecipProb: 15, minTemp: 16, maxTemp: 31, maxWind: 20 },
  hiking: { window: 'day', minDryHours: 5, maxPrecipProb: 20, minTemp: 0, maxTemp: 29, maxWind: 30 },
  motorbike: { window: 'day', minDryHours: 4, maxPrecipProb: 15, minTemp: 8, maxTemp: 35, maxWind: 30 },
  beach: {
    window: 'day',
    minDryHours: 4,
    maxPrecipProb: 15,
    minTemp: 24,
    maxTemp: 38,
    maxWind: 25,
    needsClearSky: true,
  },
  skiing: {
    window: 'day',
    minDryHours: 4,
    maxPrecipProb: 35,
    minTemp: -20,
    maxTemp: 12,
    maxWind: 35,
    needsSnow: true,
  },
};

export function isNightActivity(activityKey: ActivityKey): boolean {
  return ACTIVITIES[activityKey].window === 'night';
}
