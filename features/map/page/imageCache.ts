const PRELOAD_CONCURRENCY = 3;

interface ImageCache {
  /** The image, ready to be painted without a blank frame; `null` when it cannot be loaded. */
  decodeImage: (url: string) => Promise<HTMLImageElement | null>;
  /** Loads `urls` in order, and releases every other image. */
  preloadImages: (urls: string[]) => void;
}

export function createImageCache(): ImageCache {
  const images = new Map<string, HTMLImageElement>();
  let queuedUrls: string[] = [];

  function requestImage(url: string): HTMLImageElement {
    const image = new Image();
    image.onload = image.onerror = requestQueuedImages;
    image.src = url;
    images.set(url, image);
    return image;
  }

  function requestQueuedImages(): void {
    const pendingCount = [...images.values()].filter((image) => !image.complete).length;
    const missingUrls = queuedUrls.filter((url) => !images.has(url));
    missingUrls.slice(0, Math.max(PRELOAD_CONCURRENCY - pendingCount, 0)).forEach(requestImage);
  }

  return {
    async decodeImage(url) {
      const cachedImage = images.get(url);
      const hasFailed = cachedImage?.complete && cachedImage.naturalWidth === 0;
      const image = cachedImage && !hasFailed ? cachedImage : requestImage(url);
      // `decode` also rejects for a valid image when memory is short, and painting then decodes it.
      await Promise.allSettled([image.decode()]);
      return image.naturalWidth > 0 ? image : null;
    },

    preloadImages(urls) {
      queuedUrls = [...new Set(urls)];
      for (const [url, image] of images) {
        if (urls.includes(url)) continue;
        // Cancels a stalled request, which a retry would otherwise join.
        image.removeAttribute('src');
        images.delete(url);
      }
      requestQueuedImages();
    },
  };
}
