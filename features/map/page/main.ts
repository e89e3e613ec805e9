// The entry of the page that the map's WebView shows. `npm run build:map-page` bundles it.
import type { MessageFromPage, MessageToPage } from '../mapMessages';
import { addBaseLayer } from './baseLayer';
import { addLabelLayer } from './labelLayer';
import { createLabels } from './labels';
import { createMap } from './leafletMap';
import { addRadarLayer } from './radarLayer';
import type { TileSet } from './tileFormat';

declare const ReactNativeWebView: { postMessage(data: string): void };
/** assets/map/tiles.json, which the page defines before this script. */
declare const mapTiles: TileSet;

function postToApp(message: MessageFromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const { map, setView } = createMap();
const baseLayer = addBaseLayer(map, mapTiles);
const radarLayer = addRadarLayer(map, postToApp);
const labelLayer = addLabelLayer(map);

function applyMessage(message: MessageToPage): void {
  switch (message.type) {
    case 'setColors':
      for (const [name, color] of Object.entries(message.colors))
        document.body.style.setProperty(`--${name}`, color);
      return baseLayer.setColors(message.colors);
    case 'setView':
      return setView(message.center);
    case 'setLabels':
      document.body.style.setProperty('--fontScale', String(message.fontScale));
      return labelLayer.setLabels(createLabels(message.labels, message.fontScale, postToApp));
    case 'setRadar':
      return void radarLayer.setOverlay(message.overlay);
  }
}

window.addEventListener('message', (event: MessageEvent<string>) => applyMessage(JSON.parse(event.data)));
// Labels are measured, which needs their fonts.
void Promise.all([...document.fonts].map((font) => font.load())).then(() => postToApp({ type: 'ready' }));
