import type { Alert, AlertLevel, AlertPhenomenon } from '@copriti/core/alerts';
import { addDays, type EpochMs, getRomeInstant, toEpochMs } from '@copriti/core/time';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { addAlertId, capAreasSchema, capInstantSchema } from '../capFields';

const GRADED_DAY_COUNT = 2;
const IDENTIFIER_PATTERN = /^DPC_BULLETIN_(\d{4})_(\d{2})_(\d{2})_.*$/;
/** Matches a note that says only that there are no remarks. */
const EMPTY_NOTE_PATTERN = /^(\s*(Per la giornata di \w+: *)?nessuna\.?)*$/i;
const REPEATED_ELEMENTS = ['info', 'area', 'geocode'];

// The Italian grade "moderata" is orange, while CAP's `Moderate` is yellow.
const LEVELS = { Moderate: 'yellow', Severe: 'orange', Extreme: 'red' } satisfies Record<string, AlertLevel>;
const PHENOMENA = { IDRAULICO: 'flood', TEMPORALI: 'storm', IDROGEOLOGICO: 'landslide' } satisfies Record<
  string,
  AlertPhenomenon
>;

const infoSchema = z.object({
  event: z.string(),
  severity: z.enum(['Moderate', 'Severe', 'Extreme']),
  onset: capInstantSchema,
  expires: capInstantSchema,
  area: capAreasSchema,
});
const capSchema = z.object({
  alert: z.object({
    identifier: z.string().regex(IDENTIFIER_PATTERN),
    sent: capInstantSchema,
    status: z.literal('Actual'),
    // `Error` is a corrected bulletin.
    msgType: z.enum(['Alert', 'Update', 'Error']),
    note: z.string().default(''),
    info: z.array(infoSchema).default([]),
  }),
});

const xmlParser = new XMLParser({
  parseTagValue: false,
  removeNSPrefix: true,
  isArray: (elementName) => REPEATED_ELEMENTS.includes(elementName),
});

export interface CapBulletin {
  issuedAt: EpochMs;
  /** Until this time a zone without an alert is green. From then on it is unknown. */
  expiresAt: EpochMs;
  alerts: Alert[];
}

function parsePhenomenon(event: string): AlertPhenomenon {
  const entry = Object.entries(PHENOMENA).find(([riskName]) => event.includes(riskName));
  if (!entry) throw new Error(`Bulletin event "${event}" names no known risk`);
  return entry[1];
}

/** A day on which all zones are green has no `expires`, so only `identifier` shows that it was graded. */
function getExpiryTime(identifier: string, alerts: Alert[]): EpochMs {
  const firstDate = identifier.replace(IDENTIFIER_PATTERN, '$1-$2-$3');
  const gradedUntil = getRomeInstant(addDays(firstDate, GRADED_DAY_COUNT), '00:00');
  return Math.max(gradedUntil, ...alerts.map((alert) => toEpochMs(alert.validTo)));
}

export function parseCap(file: Uint8Array): CapBulletin {
  const validatesSyntax = true;
  const document: unknown = xmlParser.parse(new TextDecoder().decode(file), validatesSyntax);
  const { identifier, sent, note, info } = capSchema.parse(document).alert;

  const alerts = info.flatMap(({ event, severity, onset, expires, area }) =>
    area.map(({ areaCode, areaName }) =>
      addAlertId({
        source: 'dpc',
        areaCode,
        // The bulletin has a question mark in place of each typographic apostrophe.
        areaName: areaName.replaceAll('?', '’'),
        level: LEVELS[severity],
        phenomenon: parsePhenomenon(event),
        validFrom: onset,
        validTo: expires,
        issuedAt: sent,
        text: `${event} ${areaName}`,
        englishText: null,
        note: EMPTY_NOTE_PATTERN.test(note) ? null : note,
      }),
    ),
  );
  return { issuedAt: toEpochMs(sent), expiresAt: getExpiryTime(identifier, alerts), alerts };
}
