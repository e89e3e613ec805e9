// Cuts the map's layers into vector tiles and writes assets/map/tiles.json.
import { writeFileSync } from 'node:fs';
import type { FeatureCollection } from 'geojson';
import createTileIndex from 'geojson-vt';
import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  PAN_BOUNDS,
  TILE_BOUNDS,
  TILE_EXTENT,
  type TileSet,
} from '../../features/map/page/tileFormat';
import { type Bounds, readLayers } from './readLayers';

type Line = [x: number, y: number][];

const OUTPUT_URL = new URL('../../assets/map/tiles.json', import.meta.url);
/** In path coordinates: a third of a CSS pixel, or one pixel of a 3× screen. */
const SIMPLIFICATION_TOLERANCE = 1.33;
/** Keeps the outline of a clipped polygon outside the part of the tile that is drawn. */
const TILE_BUFFER = 16;
/** From this zoom, the view of a phone never reaches beyond `PAN_BOUNDS`. */
const PAN_BOUNDS_MIN_ZOOM = 7;

function getTileX(lon: number, zoom: number): number {
  return Math.floor((lon / 360 + 0.5) * 2 ** zoom);
}

function getTileY(lat: number, zoom: number): number {
  return Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom);
}

function* listTilePositions({ south, west, north, east }: Bounds, zoom: number): Generator<[number, number]> {
  for (let x = getTileX(west, zoom); x <= getTileX(east, zoom); x++) {
    for (let y = getTileY(north, zoom); y <= getTileY(south, zoom); y++) yield [x, y];
  }
}

function encodeLine(line: Line): string {
  const [start, ...offsets] = line.map(([x, y], index) => {
    const [previousX, previousY] = line[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${start}l${offsets.join(' ')}`.replaceAll(' -', '-');
}

const layers: FeatureCollection = {
  type: 'FeatureCollection',
  features: Object.entries(readLayers()).map(([id, geometry]) => ({
    type: 'Feature',
    id,
    geometry,
    properties: {},
  })),
};
const tileIndex = createTileIndex(layers, {
  extent: TILE_EXTENT,
  buffer: TILE_BUFFER,
  tolerance: SIMPLIFICATION_TOLERANCE,
});

const tiles: TileSet = {};
for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
  for (const [x, y] of listTilePositions(zoom < PAN_BOUNDS_MIN_ZOOM ? TILE_BOUNDS : PAN_BOUNDS, zoom)) {
    const paths = (tileIndex.getTile(zoom, x, y)?.features ?? []).map(({ id, geometry }) => [
      id,
      // The package's types describe only point features.
      (geometry as unknown as Line[]).map(encodeLine).join(''),
    ]);
    if (paths.length > 0) tiles[`${zoom}/${x}/${y}`] = Object.fromEntries(paths);
  }
}

const json = JSON.stringify(tiles, null, 1);
writeFileSync(OUTPUT_URL, `${json}\n`);
console.log(`${Object.keys(tiles).length} tiles, ${Math.round(json.length / 1000)} kB`);
