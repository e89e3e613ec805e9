import type { ComponentType, Ref } from 'react';

export interface PageHandle {
  /** Dispatches a `message` event with `data` on the page's window. */
  postMessage(data: string): void;
}

export interface PageViewProps {
  /** A bundled, self-contained HTML file. */
  assetId: number;
  ref: Ref<PageHandle>;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
}

/** Shows a page on a transparent background. The page can restart at any time, without its state. */
export type PageView = ComponentType<PageViewProps>;
