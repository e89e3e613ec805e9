// Both sources publish the Common Alerting Protocol (CAP): the bulletin as XML, MeteoAlarm as JSON.
import type { Alert } from '@copriti/core/alerts';
import { toEpochMs, toIsoInstant } from '@copriti/core/time';
import { z } from 'zod';

export const capInstantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => toIsoInstant(toEpochMs(text)));

export const capAreasSchema = z
  .array(z.object({ areaDesc: z.string(), geocode: z.array(z.object({ value: z.string() })) }))
  .transform((areas) =>
    areas.flatMap(({ areaDesc, geocode }) =>
      geocode.map(({ value }) => ({ areaCode: value, areaName: areaDesc })),
    ),
  );

/** The id ignores the message's identifier, which changes whenever the same alert is reissued. */
export function addAlertId(fields: Omit<Alert, 'id'>): Alert {
  const { source, areaCode, phenomenon, level, validFrom, validTo } = fields;
  return { id: [source, areaCode, phenomenon, level, validFrom, validTo].join('_'), ...fields };
}
