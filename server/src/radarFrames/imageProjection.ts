import proj4 from 'proj4';
import { projectToGrid, toPixelIndex } from '../radar/radarGrid';

export const IMAGE_BOUNDS = { south: 35, west: 5, north: 48, east: 20 } as const;
/** A pixel spans 0.8 to 1 km on the ground, so the image keeps the radar's resolution. */
export const IMAGE_SIZE = { width: 1400, height: 1630 } as const;

/** Grid positions are projected at this interval and interpolated in between, with an error under 50 m. */
const SEGMENT_WIDTH = 50;

const webMercator = proj4('EPSG:3857');

function getRowLatitude(row: number): number {
  const northY = webMercator.forward({ x: 0, y: IMAGE_BOUNDS.north }).y;
  const southY = webMercator.forward({ x: 0, y: IMAGE_BOUNDS.south }).y;
  return webMercator.inverse({ x: 0, y: northY + ((southY - northY) * (row + 0.5)) / IMAGE_SIZE.height }).y;
}

function getColumnLongitude(column: number): number {
  const { west, east } = IMAGE_BOUNDS;
  return west + ((east - west) * (column + 0.5)) / IMAGE_SIZE.width;
}

/** For each pixel of the Web Mercator image, the index of the radar pixel at its centre; -1 outside the grid. */
export function buildSourceIndices(): Int32Array {
  const { width, height } = IMAGE_SIZE;
  const sourceIndices = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    const lat = getRowLatitude(row);
    let start = projectToGrid({ lat, lon: getColumnLongitude(0) });
    for (let startColumn = 0; startColumn < width; startColumn += SEGMENT_WIDTH) {
      const end = projectToGrid({ lat, lon: getColumnLongitude(startColumn + SEGMENT_WIDTH) });
      for (let offset = 0; offset < SEGMENT_WIDTH; offset++) {
        const fraction = offset / SEGMENT_WIDTH;
        sourceIndices[row * width + startColumn + offset] = toPixelIndex({
          column: start.column + (end.column - start.column) * fraction,
          row: start.row + (end.row - start.row) * fraction,
        });
      }
      start = end;
    }
  }
  return sourceIndices;
}
