import type { ClothingLevel, Expression } from '@copriti/core/advice';
import type { Colors } from '@/theme';
import { drawUmbrella, FACES, HEAD, OUTFITS, SHOULDERS } from './portraitParts';

const CANVAS_HEIGHT = 121;
const CANVAS_WIDTH = 120;
export const UMBRELLA_CANVAS_WIDTH = 150;
const LINE_ATTRIBUTES =
  'fill="none" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"';

export interface PortraitOptions {
  clothingLevel?: ClothingLevel;
  expression?: Expression;
  hasUmbrella?: boolean;
}

export function wrapPortraitParts(parts: string, canvasWidth = CANVAS_WIDTH): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasWidth} ${CANVAS_HEIGHT}"><g ${LINE_ATTRIBUTES}>${parts}</g></svg>`;
}

/** The portrait as SVG text, so that screens and the icon builder draw the same picture. */
export function buildPortraitSvg(
  { clothingLevel = 3, expression = 'happy', hasUmbrella = false }: PortraitOptions,
  colors: Colors,
): { xml: string; aspectRatio: number } {
  const { behindHead, overHead } = OUTFITS[clothingLevel];
  const umbrella = hasUmbrella ? drawUmbrella(colors.rain, colors.text) : '';
  const parts = [SHOULDERS, behindHead, HEAD, FACES[expression], overHead, umbrella].join('');
  const canvasWidth = hasUmbrella ? UMBRELLA_CANVAS_WIDTH : CANVAS_WIDTH;
  return {
    xml: wrapPortraitParts(parts, canvasWidth),
    aspectRatio: canvasWidth / CANVAS_HEIGHT,
  };
}
