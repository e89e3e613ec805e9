import { type Coordinates, roundPosition } from '@copriti/core/places';
import proj4 from 'proj4';

/** The grid of the Radar-DPC composite: a transverse Mercator projection without an EPSG code. */
export const RADAR_GRID = {
  width: 1200,
  height: 1400,
  pixelSizeM: 1000,
  westEdgeM: -600_000,
  northEdgeM: 650_000,
  originLat: 42,
  originLon: 12.5,
} as const;

/** Fractional pixels from the north-west corner of the grid. */
interface GridPosition {
  column: number;
  row: number;
}

const projection = proj4(
  `+proj=tmerc +lat_0=${RADAR_GRID.originLat} +lon_0=${RADAR_GRID.originLon} +k=1 +datum=WGS84 +units=m`,
);

export function projectToGrid({ lat, lon }: Coordinates): GridPosition {
  const { x, y } = projection.forward({ x: lon, y: lat });
  return {
    column: (x - RADAR_GRID.westEdgeM) / RADAR_GRID.pixelSizeM,
    row: (RADAR_GRID.northEdgeM - y) / RADAR_GRID.pixelSizeM,
  };
}

/** The index into a frame's `ratesMmH`; -1 outside the grid. */
export function toPixelIndex({ column, row }: GridPosition): number {
  const isInside = column >= 0 && column < RADAR_GRID.width && row >= 0 && row < RADAR_GRID.height;
  return isInside ? Math.floor(row) * RADAR_GRID.width + Math.floor(column) : -1;
}

export function getPixelIndex(coordinates: Coordinates): number {
  return toPixelIndex(projectToGrid(coordinates));
}

/** Rounds first, so that the chart and the push read one pixel whether or not the client rounded. */
export function getPlacePixelIndex(coordinates: Coordinates): number {
  return getPixelIndex(roundPosition(coordinates));
}
