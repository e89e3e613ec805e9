import { type EpochMs, toIsoInstant } from '@copriti/core/time';
import { z } from 'zod';
import { fetchUpstream, UpstreamStatusError } from '../../upstream/fetchUpstream';
import { joinUrl } from '../../upstream/joinUrl';
import { parseJsonBody } from '../../upstream/parseJsonBody';

/** Surface rainfall intensity. */
const PRODUCT_TYPE = 'SRI';
// The API documents this header as mandatory.
const API_HEADERS = { Origin: 'https://radar.protezionecivile.it' };

const lastProductsSchema = z.object({ lastProducts: z.array(z.object({ time: z.int() })) });
const downloadSchema = z.object({ key: z.string(), url: z.url({ protocol: /^https?$/ }) });

export function getProductKey(time: EpochMs): string {
  return toIsoInstant(time).replace(/(\d+)-(\d+)-(\d+)T(\d+):(\d+).*/, `${PRODUCT_TYPE}/$3-$2-$1-$4-$5.tif`);
}

/** An absent product is documented as 404, and in practice is a 500 that quotes the storage error. */
function ignoreAbsentProduct(error: unknown): null {
  if (!(error instanceof UpstreamStatusError)) throw error;
  const { status, body } = error.response;
  if (status === 404 || (status === 500 && body.includes('HeadObject'))) return null;
  throw error;
}

/** `null` when there is no product. During an outage the time can be days old. */
export async function fetchNewestProductTime(apiUrl: string): Promise<EpochMs | null> {
  const url = joinUrl(apiUrl, `findLastProductByType?type=${PRODUCT_TYPE}`);
  const response = await fetchUpstream(url, { headers: API_HEADERS }).catch(ignoreAbsentProduct);
  return response && (parseJsonBody(lastProductsSchema, response.body).lastProducts[0]?.time ?? null);
}

/** The GeoTIFF file for `time`; `null` when that frame was not published. */
export async function fetchProductFile(apiUrl: string, time: EpochMs): Promise<Buffer | null> {
  const response = await fetchUpstream(joinUrl(apiUrl, 'downloadProduct'), {
    method: 'POST',
    headers: API_HEADERS,
    body: { productType: PRODUCT_TYPE, productDate: time },
  }).catch(ignoreAbsentProduct);
  if (!response) return null;

  const { key, url } = parseJsonBody(downloadSchema, response.body);
  const expectedKey = getProductKey(time);
  if (key !== expectedKey) throw new Error(`Radar-DPC returned key "${key}", expected "${expectedKey}"`);
  return (await fetchUpstream(new URL(url))).body;
}
