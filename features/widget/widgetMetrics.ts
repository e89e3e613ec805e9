import type { WidgetEntry } from '@copriti/core/widget';

export interface WidgetSize {
  width: number;
  height: number;
}

/** A medium widget on a 6.1-inch iPhone, in points. */
export const BASE_WIDGET_SIZE: WidgetSize = { width: 338, height: 158 };
export const MAX_SENTENCE_LINE_COUNT = 4;

/** A launcher can report a size of 0 before it has placed the widget. */
const MIN_SCALE = 0.6;
const MAX_SCALE = 1.3;
const SHORT_SENTENCE_MAX_LENGTH = 52;
const MEDIUM_SENTENCE_MAX_LENGTH = 68;

const BASE_METRICS = {
  cornerRadius: 22,
  horizontalPadding: 14,
  verticalPadding: 10,
  gap: 8,
  captionFontSize: 11,
  temperatureFontSize: 30,
  iconSize: 36,
  hourColumnWidth: 42,
  hourFontSize: 14,
  hourIconSize: 30,
};

export type WidgetMetrics = typeof BASE_METRICS & { portraitHeight: number; sentenceFontSize: number };

function getSentenceFontSize({ length }: string): number {
  if (length <= SHORT_SENTENCE_MAX_LENGTH) return 18;
  return length <= MEDIUM_SENTENCE_MAX_LENGTH ? 16 : 14;
}

/** The dimensions that both native layouts and the preview use, scaled so that `entry` fits `size`. */
export function getWidgetMetrics(entry: WidgetEntry, size: WidgetSize): WidgetMetrics {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(size.width / BASE_WIDGET_SIZE.width, size.height / BASE_WIDGET_SIZE.height, MAX_SCALE),
  );
  const metrics: WidgetMetrics = {
    ...BASE_METRICS,
    portraitHeight: entry.weather ? 58 : 68,
    sentenceFontSize: getSentenceFontSize(entry.sentence),
  };
  return Object.fromEntries(
    Object.entries(metrics).map(([name, value]) => [name, value * scale]),
  ) as WidgetMetrics;
}
