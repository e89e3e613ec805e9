import { type Coordinates, getDistanceKm } from '@copriti/core/places';
import { NO_COVERAGE_COLOR, RAIN_LEVELS } from '@copriti/core/radar';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { RADAR_GRID } from '../../src/radar/radarGrid';
import { buildSourceIndices, IMAGE_BOUNDS, IMAGE_SIZE } from '../../src/radarFrames/imageProjection';
import { renderFrame } from '../../src/radarFrames/renderFrame';

const { width, height } = IMAGE_SIZE;
const CENTER_PIXEL = (height / 2) * width + width / 2;
const sourceIndices = buildSourceIndices();

function createRates(rateMmH: number) {
  return new Float32Array(RADAR_GRID.width * RADAR_GRID.height).fill(rateMmH);
}

function renderPixels(ratesMmH: Float32Array) {
  return sharp(renderFrame(ratesMmH, sourceIndices)).raw().toBuffer();
}

function getColor(pixels: Buffer, pixelIndex: number) {
  return `#${pixels.toString('hex', 4 * pixelIndex, 4 * pixelIndex + 4).toUpperCase()}`;
}

function findPixelIndices(pixels: Buffer, color: string) {
  const value = parseInt(color.slice(1), 16);
  const pixelIndices = [];
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    if (pixels.readUInt32BE(4 * pixelIndex) === value) pixelIndices.push(pixelIndex);
  }
  return pixelIndices;
}

/** Where a Web Mercator map draws the centre of a pixel of an image that is stretched over `IMAGE_BOUNDS`. */
function getDrawnCoordinates(pixelIndex: number): Coordinates {
  const { south, west, north, east } = IMAGE_BOUNDS;
  const toMercatorY = (lat: number) => Math.asinh(Math.tan((lat * Math.PI) / 180));
  const rowFraction = (Math.floor(pixelIndex / width) + 0.5) / height;
  const y = toMercatorY(north) + (toMercatorY(south) - toMercatorY(north)) * rowFraction;
  return {
    lat: (Math.atan(Math.sinh(y)) * 180) / Math.PI,
    lon: west + ((east - west) * ((pixelIndex % width) + 0.5)) / width,
  };
}

it.each([
  { town: 'Aosta', column: 196, row: 221, lat: 45.7387, lon: 7.3153 },
  { town: 'Trieste', column: 699, row: 243, lat: 45.6514, lon: 13.7765 },
  { town: 'Catania', column: 828, row: 1146, lat: 37.5, lon: 15.0839 },
])('draws a radar pixel near $town within 1 km of its centre', async ({ column, row, lat, lon }) => {
  const ratesMmH = createRates(0);
  ratesMmH[row * RADAR_GRID.width + column] = 100;

  const distancesKm = findPixelIndices(await renderPixels(ratesMmH), RAIN_LEVELS[5].color).map((pixelIndex) =>
    getDistanceKm(getDrawnCoordinates(pixelIndex), { lat, lon }),
  );
  expect(distancesKm).not.toEqual([]);
  expect(Math.max(...distancesKm)).toBeLessThan(1);
});

it.each(RAIN_LEVELS)('draws $minRateMmH mm/h in $color', async ({ minRateMmH, color }) => {
  expect(getColor(await renderPixels(createRates(minRateMmH)), CENTER_PIXEL)).toBe(color);
});

it('leaves a rate under 0.1 mm/h transparent', async () => {
  expect(getColor(await renderPixels(createRates(0.09)), CENTER_PIXEL)).toBe('#00000000');
});

it('draws an unknown rate as no coverage', async () => {
  expect(getColor(await renderPixels(createRates(NaN)), CENTER_PIXEL)).toBe(NO_COVERAGE_COLOR);
});

it('draws the area outside the radar grid as no coverage', async () => {
  expect(getColor(await renderPixels(createRates(0)), width * height - 1)).toBe(NO_COVERAGE_COLOR);
});
