import { ImageOverlay, type Map as LeafletMap } from 'leaflet';
import type { MessageFromPage, RadarOverlay } from '../mapMessages';
import { createImageCache } from './imageCache';
import { toLatLngBounds } from './leafletMap';

interface RadarLayer {
  setOverlay: (overlay: RadarOverlay | null) => Promise<void>;
}

/** Keeps a single image in the document, since each takes 9 MB once decoded. */
export function addRadarLayer(map: LeafletMap, postToApp: (message: MessageFromPage) => void): RadarLayer {
  const imageCache = createImageCache();
  let requestedOverlay: RadarOverlay | null = null;
  let shownLayer: ImageOverlay | null = null;

  function showImage(image: HTMLImageElement, { bounds, noCoverageColor }: RadarOverlay): void {
    shownLayer?.remove();
    image.classList.remove('superseded');
    image.style.outlineColor = noCoverageColor;
    // Leaflet accepts an image element in place of the URL, which its type declarations omit.
    shownLayer = new ImageOverlay(image as unknown as string, toLatLngBounds(bounds)).addTo(map);
  }

  return {
    async setOverlay(overlay) {
      requestedOverlay = overlay;
      if (!overlay) {
        shownLayer?.remove();
        return imageCache.preloadImages([]);
      }

      shownLayer?.getElement()?.classList.add('superseded');
      const image = await imageCache.decodeImage(overlay.url);
      if (overlay !== requestedOverlay) return;
      if (!image) return postToApp({ type: 'frameError' });

      showImage(image, overlay);
      postToApp({ type: 'frameLoad', url: overlay.url });
      imageCache.preloadImages(overlay.preloadUrls);
    },
  };
}
