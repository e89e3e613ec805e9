import { type CalendarDate, type EpochMs, getRomeInstant, HOUR_MS } from '@copriti/core/time';
import { projectToGrid, RADAR_GRID } from '../../../src/radar/radarGrid';
import { createDryRaster } from './coverage';
import type { RadarScenario, RainArea } from './radarScenario';

const NOISE_OCTAVES = [
  { cellSizeKm: 34, amplitude: 0.55 },
  { cellSizeKm: 13, amplitude: 0.3 },
  { cellSizeKm: 5, amplitude: 0.15 },
];
/** The largest share of its radius by which noise moves an area's outline. */
const OUTLINE_ROUGHNESS = 0.5;
const INTENSITY_ROUGHNESS = 1.8;
/** Noise fades towards the track of the centre, so that the area's own point gets a smooth bell curve. */
const SMOOTH_TRACK_HALF_WIDTH_KM = 10;

/** A repeatable pseudo-random value from -1 to 1. */
function hashLatticePoint(x: number, y: number): number {
  const mixed = Math.imul(x, 374_761_393) ^ Math.imul(y, 668_265_263);
  return Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177) / 2 ** 31;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

function getValueNoise(x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  return interpolateSmoothly(
    interpolateSmoothly(hashLatticePoint(left, top), hashLatticePoint(left + 1, top), x - left),
    interpolateSmoothly(hashLatticePoint(left, top + 1), hashLatticePoint(left + 1, top + 1), x - left),
    y - top,
  );
}

/** The rate at an offset from the centre of `area`, along and across its motion. */
function getAreaRate(area: RainArea, alongKm: number, acrossKm: number): number {
  const ellipseRadius = 2 * Math.sqrt((alongKm / area.depthKm) ** 2 + (acrossKm / area.widthKm) ** 2);
  if (ellipseRadius >= 1 + OUTLINE_ROUGHNESS) return 0;

  let noise = 0;
  for (const { cellSizeKm, amplitude } of NOISE_OCTAVES) {
    // The coordinates seed the noise, so that no two areas look alike.
    noise +=
      amplitude * getValueNoise(alongKm / cellSizeKm + area.lat ** 2, acrossKm / cellSizeKm + area.lon ** 2);
  }
  noise *= Math.min(1, (acrossKm / SMOOTH_TRACK_HALF_WIDTH_KM) ** 2);
  const bell = Math.max(0, 1 - (ellipseRadius - OUTLINE_ROUGHNESS * noise) ** 2) ** 1.5;
  return area.peakMmH * bell * Math.exp(INTENSITY_ROUGHNESS * noise);
}

/** The pixel values of the frame at `time`, for a scenario on `date`. One pixel is 1 km. */
export function renderRainRaster(radar: RadarScenario, date: CalendarDate, time: EpochMs): Float32Array {
  const raster = createDryRaster();
  const east = Math.sin((radar.headingDeg * Math.PI) / 180);
  const south = -Math.cos((radar.headingDeg * Math.PI) / 180);

  for (const area of radar.rainAreas) {
    const travelKm = (radar.speedKmh * (time - getRomeInstant(date, area.time))) / HOUR_MS;
    const origin = projectToGrid(area);
    const centre = { column: origin.column + travelKm * east, row: origin.row + travelKm * south };
    const reachKm = ((1 + OUTLINE_ROUGHNESS) * Math.max(area.depthKm, area.widthKm)) / 2;
    const firstColumn = Math.max(0, Math.floor(centre.column - reachKm));
    const endColumn = Math.min(RADAR_GRID.width, centre.column + reachKm);

    for (let row = Math.floor(centre.row - reachKm); row < centre.row + reachKm; row++) {
      for (let column = firstColumn; column < endColumn; column++) {
        const index = row * RADAR_GRID.width + column;
        const rate = raster[index];
        if (rate === undefined || rate < 0) continue;
        const x = column - centre.column;
        const y = row - centre.row;
        raster[index] = rate + getAreaRate(area, x * east + y * south, y * east - x * south);
      }
    }
  }
  return raster;
}
