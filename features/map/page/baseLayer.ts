import { type Coords, DomUtil, GridLayer, type Map as LeafletMap } from 'leaflet';
import type { Colors } from '@/theme';
import { drawTile } from './drawTile';
import { MAX_TILE_ZOOM, type TileSet } from './tileFormat';

/** The land, boundaries and lakes. Nothing is drawn before the first `setColors`. */
export function addBaseLayer(map: LeafletMap, tiles: TileSet): { setColors: (colors: Colors) => void } {
  const loadedTiles = new Map<HTMLElement, { canvas: HTMLCanvasElement; coords: Coords }>();
  let currentColors: Colors | null = null;

  function drawCanvas(canvas: HTMLCanvasElement, { x, y, z }: Coords): void {
    if (!currentColors) return;
    // The tiles of an animated zoom are created before the map reports the new zoom.
    const mapZoom = Math.min(Math.round(map.getZoom()), MAX_TILE_ZOOM) === z ? map.getZoom() : z;
    drawTile(canvas, tiles[`${z}/${x}/${y}`] ?? {}, { colors: currentColors, tileZoom: z, mapZoom });
  }

  function redrawTiles(): void {
    for (const { canvas, coords } of loadedTiles.values()) drawCanvas(canvas, coords);
  }

  new GridLayer({ maxNativeZoom: MAX_TILE_ZOOM, updateWhenIdle: false, updateInterval: 50, keepBuffer: 1 })
    .on('tileloadstart', ({ tile, coords }) => {
      const canvas = DomUtil.create('canvas', '', tile);
      loadedTiles.set(tile, { canvas, coords });
      drawCanvas(canvas, coords);
    })
    .on('tileunload', ({ tile }) => {
      // WebKit limits the total memory of canvases, and frees that of a removed one late.
      loadedTiles.get(tile)?.canvas.setAttribute('width', '0');
      loadedTiles.delete(tile);
    })
    .addTo(map);
  map.on('zoomend', redrawTiles);

  return {
    setColors(colors) {
      currentColors = colors;
      redrawTiles();
    },
  };
}
