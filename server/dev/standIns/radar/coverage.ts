import { projectToGrid, RADAR_GRID } from '../../../src/radar/radarGrid';

const NO_COVERAGE_VALUE = -9999;
const RADAR_RANGE_KM = 200;

/** Approximate sites. As in the real composite, their range leaves out the west of Sicily. */
const RADAR_SITES = [
  { lat: 45.0, lon: 7.7 },
  { lat: 44.2, lon: 8.2 },
  { lat: 45.6, lon: 9.2 },
  { lat: 46.0, lon: 11.2 },
  { lat: 45.7, lon: 13.4 },
  { lat: 44.0, lon: 10.6 },
  { lat: 42.9, lon: 12.8 },
  { lat: 41.9, lon: 12.2 },
  { lat: 41.7, lon: 14.6 },
  { lat: 39.9, lon: 9.5 },
  { lat: 40.5, lon: 17.1 },
  { lat: 39.4, lon: 16.6 },
  { lat: 38.1, lon: 15.6 },
  { lat: 37.1, lon: 14.8 },
];

/** A raster that is 0 within range of a radar and negative elsewhere. */
export function createDryRaster(): Float32Array {
  const { width, height } = RADAR_GRID;
  const raster = new Float32Array(width * height).fill(NO_COVERAGE_VALUE);
  for (const site of RADAR_SITES.map(projectToGrid)) {
    for (let row = Math.ceil(site.row - RADAR_RANGE_KM); row < site.row + RADAR_RANGE_KM; row++) {
      const halfChord = Math.sqrt(RADAR_RANGE_KM ** 2 - (row - site.row) ** 2);
      const centreIndex = row * width + site.column;
      raster.fill(0, Math.round(centreIndex - halfChord), Math.round(centreIndex + halfChord));
    }
  }
  return raster;
}
