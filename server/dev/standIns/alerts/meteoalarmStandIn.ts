import { addDays, type CalendarDate, getRomeInstant } from '@copriti/core/time';
import { Router } from 'express';
import type { StandIn, StandInContext } from '../standIn';
import {
  alertScenarioSchema,
  CAP_SEVERITIES,
  formatCapInstant,
  getCapValidity,
  type RegionWarning,
} from './alertScenario';

const DAILY_ISSUE_TIME = '11:20';

const LEVELS = {
  yellow: { code: 2, it: 'Giallo', en: 'Yellow' },
  orange: { code: 3, it: 'Arancione', en: 'Orange' },
  red: { code: 4, it: 'Rosso', en: 'Red' },
};
const TYPES = {
  wind: { code: 1, it: 'Vento', en: 'Wind' },
  snow: { code: 2, it: 'Neve', en: 'Snow-Ice' },
  storm: { code: 3, it: 'Temporali', en: 'Thunderstorm' },
  fog: { code: 4, it: 'Nebbia', en: 'Fog' },
  heat: { code: 5, it: 'Alte temperature', en: 'High-Temperature' },
  rain: { code: 10, it: 'Pioggia', en: 'Rain' },
};

function buildMessage(warning: RegionWarning, index: number, scenarioDate: CalendarDate): object {
  const { regionCode, regionName } = warning;
  const level = LEVELS[warning.level];
  const type = TYPES[warning.phenomenon];
  const severity = CAP_SEVERITIES[warning.level];
  const sharedFields = {
    ...getCapValidity(warning, scenarioDate),
    severity,
    area: [{ areaDesc: regionName, geocode: [{ valueName: 'EMMA_ID', value: regionCode }] }],
    parameter: [
      { valueName: 'awareness_level', value: `${level.code}; ${warning.level}; ${severity}` },
      { valueName: 'awareness_type', value: `${type.code}; ${type.en}` },
    ],
  };
  return {
    identifier: `2.49.0.0.380.3.IT.${index}`,
    sent: formatCapInstant(getRomeInstant(addDays(scenarioDate, -1), DAILY_ISSUE_TIME)),
    status: 'Actual',
    msgType: 'Alert',
    info: [
      {
        ...sharedFields,
        language: 'en-GB',
        headline: `${level.en} ${type.en} Warning for Italy - ${regionName}`,
        description: 'Intense weather is expected across the region.',
      },
      {
        ...sharedFields,
        language: 'it-IT',
        headline: `Allerta ${type.it} ${level.it} per l'Italia - ${regionName}`,
        description: 'Sono attesi fenomeni intensi su tutta la regione.',
      },
    ],
  };
}

/** MeteoAlarm's JSON feed for Italy. */
export function createMeteoalarmStandIn({ scenario }: StandInContext): StandIn {
  const { warnings } = alertScenarioSchema.parse(scenario.alerts);
  const entries = warnings.map((warning, index) => ({ alert: buildMessage(warning, index, scenario.date) }));
  return {
    getEnvironment: (baseUrl) => ({ METEOALARM_URL: `${baseUrl}/feeds-italy` }),
    router: Router().get('/feeds-italy', (_request, response) => response.json({ warnings: entries })),
  };
}
