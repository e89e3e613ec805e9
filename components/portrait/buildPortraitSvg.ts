import type { ClothingLevel, Expression } from '@copriti/core/advice';
import type { Colors } from '@/theme';
import { drawUmbrella, FACES, HEAD, OUTFITS, SHOULDERS } from './portraitParts';

const CANVAS_HEIGHT = 121;
const LINE_ATTRIBUTES =
  'fill="none" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"';

export interface PortraitOptions {
  clothingLevel?: ClothingLevel;
  expression?: Expression;
  hasUmbrella?: boolean;
}

/** The portrait as SVG text, so that screens and the icon builder draw the same picture. */
export function buildPortraitSvg(
  { clothingLevel = 3, expression = 'happy', hasUmbrella = false }: PortraitOptions,
  colors: Colors,
): { xml: string; aspectRatio: number } {
  const { behindHead, overHead } = OUTFITS[clothingLevel];
  const umbrella = hasUmbrella ? drawUmbrella(colors.rain, colors.text) : '';
  const parts = [SHOULDERS, behindHead, HEAD, FACES[expression], overHead, umbrella].join('');
  const canvasWidth = hasUmbrella ? 150 : 120;
  return {
    xml: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasWidth} ${CANVAS_HEIGHT}"><g ${LINE_ATTRIBUTES}>${parts}</g></svg>`,
    aspectRatio: canvasWidth / CANVAS_HEIGHT,
  };
}
