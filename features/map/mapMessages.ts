import type { Coordinates } from '@copriti/core/places';
import type { WeatherGlyph } from '@/components/weatherGlyph';
import type { ApiSchemas } from '@/services/api/apiClient';
import type { Colors } from '@/theme';

export type Bounds = ApiSchemas['RadarFrames']['bounds'];

export interface MapTown extends Coordinates {
  name: string;
}

export interface WeatherMarker extends MapTown {
  placeId: string;
  glyph: WeatherGlyph;
  temperature: string;
}

/** Each list is in order of priority: an entry that would overlap an earlier one is hidden. */
export type MapLabels =
  | { kind: 'towns'; highlightedTown: MapTown | null; towns: MapTown[] }
  | { kind: 'weather'; markers: WeatherMarker[] };

export interface RadarOverlay {
  bounds: Bounds;
  /** Fills the map outside `bounds`. */
  noCoverageColor: string;
  url: string;
  /** Loaded in this order once the image at `url` is on screen. */
  preloadUrls: string[];
}

export type MessageToPage =
  | { type: 'setColors'; colors: Colors }
  /** A `center` of `null` shows all of Italy. */
  | { type: 'setView'; center: Coordinates | null }
  | { type: 'setLabels'; labels: MapLabels; fontScale: number }
  | { type: 'setRadar'; overlay: RadarOverlay | null };

export type MessageFromPage =
  | { type: 'ready' }
  | { type: 'markerPress'; placeId: string }
  | { type: 'frameLoad'; url: string }
  | { type: 'frameError' };
