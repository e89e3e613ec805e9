import { type CalendarDate, type EpochMs, SECOND_MS, toIsoInstant } from '@copriti/core/time';
import { z } from 'zod';
import { fetchUpstream } from '../../upstream/fetchUpstream';
import { parseJsonBody } from '../../upstream/parseJsonBody';
import { getDayInterval } from '../dayInterval';

const NO_CONTENT_STATUS = 204;
const PRECIPITATION_PATTERN = /RA|DZ|SN|SG|PL|GR|GS|UP/;
/** In the vicinity, blowing or drifting: nothing falls at the station. */
const NOT_FALLING_PATTERN = /^[+-]?(VC|BL|DR)/;

const responseSchema = z.array(
  z.object({
    icaoId: z.string(),
    // `reportTime` is rounded, which moves the 23:50 report into the next day.
    obsTime: z.number(),
    temp: z.number().nullish(),
    wxString: z.string().nullish(),
  }),
);

export interface MetarReport {
  time: EpochMs;
  tempC: number | null;
  hasPrecipitation: boolean;
}

function isPrecipitationGroup(weatherGroup: string): boolean {
  return PRECIPITATION_PATTERN.test(weatherGroup) && !NOT_FALLING_PATTERN.test(weatherGroup);
}

export function parseMetarReports(body: Buffer, stationId: string): MetarReport[] {
  return parseJsonBody(responseSchema, body)
    .filter((report) => report.icaoId === stationId)
    .map(({ obsTime, temp, wxString }) => ({
      time: obsTime * SECOND_MS,
      tempC: temp ?? null,
      hasPrecipitation: wxString?.split(' ').some(isPrecipitationGroup) ?? false,
    }));
}

/** The reports of `date`, and possibly some of the adjacent days. */
export async function fetchMetarReports(
  metarUrl: string,
  stationId: string,
  date: CalendarDate,
): Promise<MetarReport[]> {
  const { end, hourCount } = getDayInterval(date);
  const url = new URL(metarUrl);
  url.search = new URLSearchParams({
    ids: stationId,
    format: 'json',
    // Upstream documents `date` without fractional seconds, and not whether the range includes its start.
    date: toIsoInstant(end).replace('.000Z', 'Z'),
    hours: String(hourCount + 1),
  }).toString();
  const { status, body } = await fetchUpstream(url);
  return status === NO_CONTENT_STATUS ? [] : parseMetarReports(body, stationId);
}
