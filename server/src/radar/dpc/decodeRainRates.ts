import { isDeepStrictEqual } from 'node:util';
import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';
import { RADAR_GRID } from '../radarGrid';

const TRANSVERSE_MERCATOR_CODE = 1;

function assertRadarGrid(image: GeoTIFFImage): void {
  const geoKeys = image.getGeoKeys();
  const [westEdgeM, northEdgeM] = image.getOrigin();
  const grid: Record<keyof typeof RADAR_GRID, unknown> = {
    width: image.getWidth(),
    height: image.getHeight(),
    pixelSizeM: image.getResolution()[0],
    westEdgeM,
    northEdgeM,
    originLat: geoKeys?.ProjNatOriginLatGeoKey,
    originLon: geoKeys?.ProjNatOriginLongGeoKey,
  };
  if (geoKeys?.ProjCoordTransGeoKey !== TRANSVERSE_MERCATOR_CODE || !isDeepStrictEqual(grid, RADAR_GRID)) {
    throw new Error(`Radar file has an unexpected projection or grid: ${JSON.stringify(grid)}`);
  }
}

/** The rates of a GeoTIFF `file` in mm/h, NaN without coverage, in memory that threads can share. */
export async function decodeRainRates(file: Uint8Array): Promise<Float32Array> {
  const image = await (await fromArrayBuffer(new Uint8Array(file).buffer)).getImage();
  assertRadarGrid(image);

  const values = await image.readRasters({ samples: [0], interleave: true });
  if (!(values instanceof Float32Array)) throw new Error('Radar file does not have float32 samples');

  const ratesMmH = new Float32Array(new SharedArrayBuffer(values.byteLength));
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    // The file marks a pixel without coverage as -9999 and has no no-data tag.
    ratesMmH[index] = value >= 0 && value < Infinity ? value : NaN;
  }
  return ratesMmH;
}
