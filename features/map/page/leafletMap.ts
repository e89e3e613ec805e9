import type { Coordinates } from '@copriti/core/places';
import { LatLngBounds, Map as LeafletMap } from 'leaflet';
import type { Bounds } from '../mapMessages';
import { PAN_BOUNDS } from './tileFormat';

/** With room for the markers at its edges. */
const ITALY_BOUNDS = { south: 36, west: 6.1, north: 47.3, east: 19 };
const MIN_ZOOM = 4.5;
/** Separates the markers of even the closest capitals, such as Lanusei and Tortolì. */
const MAX_ZOOM = 9.75;
/** About 200 km across a phone, which shows the rain that can arrive within two hours. */
const TOWN_ZOOM = 7.75;

export function toLatLngBounds({ south, west, north, east }: Bounds): LatLngBounds {
  return new LatLngBounds([south, west], [north, east]);
}

export function createMap(): { map: LeafletMap; setView: (center: Coordinates | null) => void } {
  const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = new LeafletMap('map', {
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    bounceAtZoomLimits: false,
    maxBounds: toLatLngBounds(PAN_BOUNDS),
    maxBoundsViscosity: 1,
    fadeAnimation: false,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
  });
  let requestedCenter: Coordinates | null = null;
  let hasUserMoved = false;

  function applyRequestedView(): void {
    if (hasUserMoved) return;
    if (requestedCenter)
      map.setView([requestedCenter.lat, requestedCenter.lon], TOWN_ZOOM, { animate: false });
    else map.fitBounds(toLatLngBounds(ITALY_BOUNDS), { animate: false });
  }

  // The page is resized after a view is requested, when the app lays out the controls under the map.
  map.on('resize', applyRequestedView);
  for (const eventName of ['pointerdown', 'wheel']) {
    window.addEventListener(eventName, () => (hasUserMoved = true), { capture: true });
  }

  return {
    map,
    setView(center) {
      requestedCenter = center;
      hasUserMoved = false;
      applyRequestedView();
    },
  };
}
