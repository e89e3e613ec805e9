import type { Alert, AlertLevel, AlertPhenomenon } from '@copriti/core/alerts';
import { z } from 'zod';
import { parseJsonBody } from '../../upstream/parseJsonBody';
import { addAlertId, capAreasSchema, capInstantSchema } from '../capFields';

/** By `awareness_level`. Level 1 is green, which neither warns nor cancels a warning. */
const LEVELS: Record<number, AlertLevel> = { 2: 'yellow', 3: 'orange', 4: 'red' };
/** By `awareness_type`. */
const PHENOMENA: Record<number, AlertPhenomenon> = {
  1: 'wind',
  2: 'snow',
  3: 'storm',
  4: 'fog',
  5: 'heat',
  6: 'cold',
  7: 'coastal',
  8: 'fire',
  9: 'avalanche',
  10: 'rain',
  12: 'flood',
  13: 'rain',
};

const infoSchema = z.object({
  language: z.string(),
  headline: z.string().optional(),
  description: z.string().optional(),
  instruction: z.string().optional(),
  onset: capInstantSchema,
  expires: capInstantSchema,
  parameter: z.array(z.object({ valueName: z.string(), value: z.string() })),
  area: capAreasSchema,
});
const messageSchema = z.object({
  identifier: z.string(),
  sent: capInstantSchema,
  status: z.string(),
  msgType: z.string(),
  references: z.string().default(''),
  // Validated later, because the `info` of a cancellation can be incomplete.
  info: z.array(z.unknown()).default([]),
});
const feedSchema = z.object({ warnings: z.array(z.object({ alert: messageSchema })) });

type Info = z.output<typeof infoSchema>;
type Message = z.output<typeof messageSchema>;

/** The leading integer of a value such as `2; yellow; Moderate`. */
function getParameterCode(info: Info, parameterName: string): number {
  const parameter = info.parameter.find(({ valueName }) => valueName === parameterName);
  const code = Number.parseInt(parameter?.value ?? '', 10);
  if (Number.isNaN(code)) throw new Error(`MeteoAlarm warning has no numeric ${parameterName}`);
  return code;
}

function getText({ headline, description, instruction }: Info): string {
  return [headline, description, instruction].filter(Boolean).join('\n\n');
}

/** `references` is a space-separated list of `sender,identifier,sent`. */
function listReferencedIdentifiers({ references }: Message): string[] {
  return references.split(/\s+/).flatMap((reference) => reference.split(',')[1] ?? []);
}

function toAlerts(message: Message): Alert[] {
  const translations = message.info.map((info) => infoSchema.parse(info));
  const englishInfo = translations.find(({ language }) => language.startsWith('en'));
  const info = translations.find(({ language }) => language.startsWith('it')) ?? englishInfo;
  if (!info) return [];
  const level = LEVELS[getParameterCode(info, 'awareness_level')];
  const phenomenon = PHENOMENA[getParameterCode(info, 'awareness_type')];
  if (!level || !phenomenon) return [];

  return info.area.map((area) =>
    addAlertId({
      source: 'meteoalarm',
      ...area,
      level,
      phenomenon,
      validFrom: info.onset,
      validTo: info.expires,
      issuedAt: message.sent,
      text: getText(info),
      englishText: englishInfo ? getText(englishInfo) : null,
      note: null,
    }),
  );
}

/** The feed's warnings, expired ones included. Of two messages with the same content, the later one counts. */
export function parseWarnings(feedFile: Buffer): Alert[] {
  const { warnings } = parseJsonBody(feedSchema, feedFile);
  const messages = warnings.map(({ alert }) => alert).filter(({ status }) => status === 'Actual');
  const supersededIdentifiers = new Set(messages.flatMap(listReferencedIdentifiers));
  const alerts = messages
    .filter(({ msgType, identifier }) => msgType !== 'Cancel' && !supersededIdentifiers.has(identifier))
    .sort((left, right) => left.sent.localeCompare(right.sent))
    .flatMap(toAlerts);
  return [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
}
