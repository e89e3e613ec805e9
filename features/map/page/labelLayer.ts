import { DivIcon, type LatLng, type Map as LeafletMap, Marker } from 'leaflet';
import { type Box, removeOverlaps } from './removeOverlaps';

/** Labels that do not overlap at one zoom cannot at a greater one, so a selection holds until the next step. */
const SELECTION_ZOOM_STEP = 0.125;
/** The fraction of the view beyond each edge in which labels exist, so that they are there when a pan reveals them. */
const VIEW_MARGIN = 0.5;

export interface Label {
  position: LatLng;
  /** The space that the label claims, in pixels from `position`. Each box contains `position`. */
  boxes: Box[];
  minZoom: number;
  createElement: () => HTMLElement;
  onPress?: () => void;
}

function createMarker({ position, createElement, onPress }: Label): Marker {
  const icon = new DivIcon({ html: createElement(), className: '', iconSize: [0, 0] });
  const marker = new Marker(position, { icon, keyboard: false, interactive: onPress !== undefined });
  return onPress ? marker.on('click', onPress) : marker;
}

/** Selects among all labels, not only those in view, so that a pan never replaces one label with another. */
export function addLabelLayer(map: LeafletMap): { setLabels: (labels: Label[]) => void } {
  const markers = new Map<Label, Marker>();
  const selectionsByZoom = new Map<number, Label[]>();
  let allLabels: Label[] = [];

  function selectLabels(zoom: number): Label[] {
    const candidates = allLabels.filter((label) => label.minZoom <= zoom);
    return removeOverlaps(candidates, ({ position, boxes }) => {
      const { x, y } = map.project(position, zoom);
      return boxes.map((box) => ({
        left: x + box.left,
        top: y + box.top,
        right: x + box.right,
        bottom: y + box.bottom,
      }));
    });
  }

  function updateMarkers(): void {
    const zoom = Math.floor(map.getZoom() / SELECTION_ZOOM_STEP) * SELECTION_ZOOM_STEP;
    const selection = selectionsByZoom.get(zoom) ?? selectLabels(zoom);
    selectionsByZoom.set(zoom, selection);
    const bounds = map.getBounds().pad(VIEW_MARGIN);
    const visibleLabels = new Set(selection.filter((label) => bounds.contains(label.position)));

    for (const [label, marker] of markers) {
      if (visibleLabels.has(label)) continue;
      marker.remove();
      markers.delete(label);
    }
    for (const label of visibleLabels) {
      if (!markers.has(label)) markers.set(label, createMarker(label).addTo(map));
    }
  }

  map.on('move', updateMarkers);
  return {
    setLabels(labels) {
      allLabels = labels;
      selectionsByZoom.clear();
      map.whenReady(updateMarkers);
    },
  };
}
