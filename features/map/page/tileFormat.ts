export const MIN_TILE_ZOOM = 4;
/** About one province on a phone's screen. The source data is too coarse for more. */
export const MAX_TILE_ZOOM = 9;

/** Path coordinates per tile side. */
export const TILE_EXTENT = 1024;

/** Wide enough to fill the screen when all of Italy is in view. */
export const TILE_BOUNDS = { south: 29, west: -3, north: 53, east: 28 } as const;
/** The view stays inside these bounds whenever it fits into them. */
export const PAN_BOUNDS = { south: 34, west: 4.5, north: 48.5, east: 20.5 } as const;

export type LayerName = 'neighbours' | 'italy' | 'provinces' | 'regions' | 'lakes';

/** SVG path data for each layer that the tile contains. */
export type Tile = Partial<Record<LayerName, string>>;

/** Keyed by `zoom/x/y`. A tile of open sea is absent. */
export type TileSet = Record<string, Tile>;
