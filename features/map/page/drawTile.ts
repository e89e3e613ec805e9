import type { Colors } from '@/theme';
import { type Tile, TILE_EXTENT } from './tileFormat';

const TILE_SIZE = 256;
/** A tile overlaps its neighbours by one pixel, because at a fractional zoom adjacent tiles leave a seam. */
const DRAWN_SIZE = TILE_SIZE + 1;
/** Below this zoom, provinces and the outlines of lakes are only noise. */
const DETAIL_MIN_ZOOM = 7;

interface TileStyle {
  colors: Colors;
  tileZoom: number;
  mapZoom: number;
}

/** Draws one canvas pixel per screen pixel at `mapZoom`, so that lines are sharp and equally wide at every zoom. */
export function drawTile(
  canvas: HTMLCanvasElement,
  tile: Tile,
  { colors, tileZoom, mapZoom }: TileStyle,
): void {
  const zoomScale = 2 ** (mapZoom - tileZoom);
  canvas.width = canvas.height = Math.round(DRAWN_SIZE * zoomScale * devicePixelRatio);
  canvas.style.width = `${DRAWN_SIZE}px`;
  const context = getContext2d(canvas);
  const pathScale = (canvas.width / DRAWN_SIZE) * (TILE_SIZE / TILE_EXTENT);

  function fillPath(path: Path2D, color: string, opacity = 1): void {
    context.fillStyle = color;
    context.globalAlpha = opacity;
    context.fill(path);
  }

  function strokePath(path: Path2D, widthPx: number, opacity: number): void {
    context.lineWidth = (widthPx * devicePixelRatio) / pathScale;
    context.globalAlpha = opacity;
    context.stroke(path);
  }

  context.fillStyle = colors.background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(pathScale, pathScale);
  context.strokeStyle = colors.textSecondary;
  context.lineJoin = 'round';

  const neighbours = new Path2D(tile.neighbours);
  const italy = new Path2D(tile.italy);
  const lakes = new Path2D(tile.lakes);
  fillPath(neighbours, colors.surface, 0.55);
  strokePath(neighbours, 0.7, 0.35);
  fillPath(italy, colors.surface);

  // The boundaries come from a coarser source than the coast, and some end in the sea.
  context.save();
  context.clip(italy);
  if (tileZoom >= DETAIL_MIN_ZOOM) strokePath(new Path2D(tile.provinces), 0.6, 0.22);
  strokePath(new Path2D(tile.regions), 0.8, 0.45);
  context.restore();

  fillPath(lakes, colors.background);
  if (tileZoom >= DETAIL_MIN_ZOOM) strokePath(lakes, 0.6, 0.45);
  strokePath(italy, 0.9, 1);
}

export function getContext2d(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  return context;
}
