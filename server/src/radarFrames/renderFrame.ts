import { NO_COVERAGE_COLOR, RAIN_LEVELS } from '@copriti/core/radar';
import { encodeIndexedPng } from './encodeIndexedPng';
import { IMAGE_SIZE } from './imageProjection';

const DRY_COLOR = '#00000000';
const PALETTE = [DRY_COLOR, ...RAIN_LEVELS.map((level) => level.color), NO_COVERAGE_COLOR];
const NO_COVERAGE_INDEX = PALETTE.length - 1;
const MIN_RATES_MM_H = Float32Array.from(RAIN_LEVELS, (level) => level.minRateMmH);

function getColorIndex(rateMmH: number): number {
  if (Number.isNaN(rateMmH)) return NO_COVERAGE_INDEX;
  let colorIndex = 0;
  while (colorIndex < MIN_RATES_MM_H.length && rateMmH >= MIN_RATES_MM_H[colorIndex]!) colorIndex++;
  return colorIndex;
}

/** The PNG image of a frame's `ratesMmH`. `sourceIndices` is the result of `buildSourceIndices`. */
export function renderFrame(ratesMmH: Float32Array, sourceIndices: Int32Array): Buffer {
  const colorIndices = new Uint8Array(sourceIndices.length);
  for (let pixel = 0; pixel < colorIndices.length; pixel++) {
    const sourceIndex = sourceIndices[pixel]!;
    colorIndices[pixel] = sourceIndex < 0 ? NO_COVERAGE_INDEX : getColorIndex(ratesMmH[sourceIndex]!);
  }
  return encodeIndexedPng({ ...IMAGE_SIZE, palette: PALETTE, colorIndices });
}
