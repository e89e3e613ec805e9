import { z } from 'zod';
import { STATIONS } from './accuracy/stations';

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();
const modelList = z
  .string()
  .transform((text) => text.split(',').map((model) => model.trim()))
  .pipe(z.array(z.string().regex(/^\w+$/)));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CLIENT_REQUESTS_PER_MINUTE: positiveInteger.default(600),
  CLIENT_FORECAST_WEIGHT_PER_DAY: positiveInteger.default(1000),
  CLIENT_SUBSCRIPTIONS_PER_HOUR: positiveInteger.default(30),
  CLIENT_FEEDBACK_PER_HOUR: positiveInteger.default(20),

  OPEN_METEO_URL: httpUrl.optional(),
  OPEN_METEO_API_KEY: z.string().optional(),
  FORECAST_MODELS: modelList.prefault(
    'italia_meteo_arpae_icon_2i,ecmwf_ifs,dwd_icon_seamless,meteofrance_seamless,ukmo_global_deterministic_10km',
  ),
  SUMMARY_MODELS: modelList.prefault('ecmwf_ifs,dwd_icon_seamless'),
  FORECAST_WEIGHT_PER_MINUTE: positiveInteger.default(600),
  FORECAST_WEIGHT_PER_HOUR: positiveInteger.default(5000),
  FORECAST_WEIGHT_PER_DAY: positiveInteger.default(10_000),
  FORECAST_CONCURRENCY: positiveInteger.default(1),

  RADAR_API_URL: httpUrl.default('https://radar-api.protezionecivile.it'),

  ALERT_BULLETIN_URL: httpUrl.default(
    'https://raw.githubusercontent.com/pcm-dpc/DPC-Bollettini-Criticita-Idrogeologica-Idraulica/master/files/all/latest_all.zip',
  ),
  METEOALARM_URL: httpUrl.default('https://feeds.meteoalarm.org/api/v1/warnings/feeds-italy'),

  METAR_URL: httpUrl.default('https://aviationweather.gov/api/data/metar'),
  ACCURACY_STATION_COUNT: z.coerce.number().int().min(0).max(STATIONS.length).default(STATIONS.length),

  PUSH_RELAY_URL: httpUrl.optional(),
  IOS_BUNDLE_ID: z.string().default('it.copriti.app'),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  FEEDBACK_RECIPIENT: z.email().optional(),
  FEEDBACK_SENDER: z.email().optional(),
});

const consistentConfigSchema = configSchema.refine(
  (config) => !config.SMTP_URL || config.FEEDBACK_RECIPIENT,
  {
    path: ['FEEDBACK_RECIPIENT'],
    error: 'Required when SMTP_URL is set',
  },
);

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment`. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = consistentConfigSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
