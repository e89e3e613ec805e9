import { expect, it } from 'vitest';
import { encodeGeoTiff } from '../../dev/standIns/radar/encodeGeoTiff';
import { decodeRainRates } from '../../src/radar/dpc/decodeRainRates';
import { getProductKey } from '../../src/radar/dpc/dpcClient';
import { getPixelIndex, RADAR_GRID } from '../../src/radar/radarGrid';

function createRaster(firstValues: number[] = []) {
  const raster = new Float32Array(RADAR_GRID.width * RADAR_GRID.height);
  raster.set(firstValues);
  return raster;
}

it('decodes a pixel without coverage as unknown, not dry', async () => {
  const ratesMmH = await decodeRainRates(encodeGeoTiff(createRaster([-9999, 0, 2.5])));
  expect([...ratesMmH.subarray(0, 3)]).toEqual([NaN, 0, 2.5]);
});

it.each([{ width: 1400, height: 1200 }, { westEdgeM: 0 }, { pixelSizeM: 500 }, { originLat: 45 }])(
  'rejects a grid with %o',
  async (overrides) => {
    const file = encodeGeoTiff(createRaster(), { ...RADAR_GRID, ...overrides });
    await expect(decodeRainRates(file)).rejects.toThrow('unexpected projection or grid');
  },
);

it('rejects a truncated file', async () => {
  const file = encodeGeoTiff(createRaster()).subarray(0, 100_000);
  await expect(decodeRainRates(file).then((ratesMmH) => ratesMmH.length)).rejects.toThrow();
});

it('names a file by its UTC time', () => {
  expect(getProductKey(Date.parse('2027-04-15T05:50:00Z'))).toBe('SRI/15-04-2027-05-50.tif');
});

it('finds the pixel to the south-east of the projection origin', () => {
  expect(getPixelIndex({ lat: 41.999, lon: 12.501 })).toBe(650 * RADAR_GRID.width + 600);
});

it('returns -1 outside the grid', () => {
  expect(getPixelIndex({ lat: 42, lon: 20 })).toBe(-1);
});
