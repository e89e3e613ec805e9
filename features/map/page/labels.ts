import { DomUtil, LatLng } from 'leaflet';
import type { MapLabels, MapTown, MessageFromPage, WeatherMarker } from '../mapMessages';
import { getContext2d } from './drawTile';
import type { Label } from './labelLayer';
import type { Box } from './removeOverlaps';

// The sizes of page.css, in pixels at font scale 1.
const TOWN_LABEL = { font: '600 13px "Public Sans"', textOffset: 11, halfHeight: 9 };
const WEATHER_MARKER = { font: '12px "Public Sans"', pillWidth: 62, pillHalfHeight: 14, nameHeight: 16 };
const MARKER_SPACING = 2;
/** A smaller town keeps more distance, so that the rain shows between the names. */
const TOWN_SPACING = { min: 3, perRank: 0.08, max: 20 };
/** The number of towns that may be labelled is 1 at this zoom, and triples with each level. */
const FIRST_TOWN_ZOOM = 1.7;

const textContext = getContext2d(document.createElement('canvas'));

function measureTextWidth(text: string, font: string): number {
  textContext.font = font;
  return textContext.measureText(text).width;
}

function scaleBox({ left, top, right, bottom }: Box, fontScale: number, spacing: number): Box {
  return {
    left: left * fontScale - spacing,
    top: top * fontScale - spacing,
    right: right * fontScale + spacing,
    bottom: bottom * fontScale + spacing,
  };
}

function createTownLabel(
  { name, lat, lon }: MapTown,
  rank: number,
  className: string,
  fontScale: number,
): Label {
  const { font, textOffset, halfHeight } = TOWN_LABEL;
  const right = textOffset + measureTextWidth(name, font);
  const spacing = Math.min(TOWN_SPACING.min + rank * TOWN_SPACING.perRank, TOWN_SPACING.max);
  return {
    position: new LatLng(lat, lon),
    boxes: [
      scaleBox({ left: -textOffset / 2, top: -halfHeight, right, bottom: halfHeight }, fontScale, spacing),
    ],
    minZoom: FIRST_TOWN_ZOOM + Math.log(rank) / Math.log(3),
    createElement() {
      const element = DomUtil.create('div', className);
      DomUtil.create('span', 'name', element).textContent = name;
      return element;
    },
  };
}

function createWeatherLabel({ name, lat, lon, glyph, temperature }: WeatherMarker, fontScale: number): Label {
  const { font, pillWidth, pillHalfHeight, nameHeight } = WEATHER_MARKER;
  const nameHalfWidth = measureTextWidth(name, font) / 2;
  const pillBox = {
    left: -pillWidth / 2,
    top: -pillHalfHeight,
    right: pillWidth / 2,
    bottom: pillHalfHeight,
  };
  const nameBox = { left: -nameHalfWidth, top: 0, right: nameHalfWidth, bottom: pillHalfHeight + nameHeight };
  return {
    position: new LatLng(lat, lon),
    boxes: [pillBox, nameBox].map((box) => scaleBox(box, fontScale, MARKER_SPACING)),
    minZoom: 0,
    createElement() {
      const element = DomUtil.create('div', 'weather-marker');
      const pill = DomUtil.create('div', 'pill', element);
      DomUtil.create('span', `glyph glyph-${glyph.name}`, pill).style.background = `var(--${glyph.color})`;
      pill.append(temperature);
      DomUtil.create('span', 'name', element).textContent = name;
      return element;
    },
  };
}

export function createLabels(
  labels: MapLabels,
  fontScale: number,
  postToApp: (message: MessageFromPage) => void,
): Label[] {
  if (labels.kind === 'weather') {
    return labels.markers.map((marker) => ({
      ...createWeatherLabel(marker, fontScale),
      onPress: () => postToApp({ type: 'markerPress', placeId: marker.placeId }),
    }));
  }
  const { highlightedTown, towns } = labels;
  return [
    ...(highlightedTown ? [createTownLabel(highlightedTown, 1, 'town highlighted', fontScale)] : []),
    ...towns.map((town, index) => createTownLabel(town, index + 1, 'town', fontScale)),
  ];
}
