// SVG fragments on a 120 × 121 canvas. Unless a fragment says otherwise, its lines are black and 3 units wide.
import type { ClothingLevel, Expression } from '@copriti/core/advice';

const WHITE = '#fff';
const YELLOW = '#F5A800';

function drawDots(radius: number, centres: [x: number, y: number][]): string {
  return centres
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#000" stroke="none"/>`)
    .join('');
}

export const SHOULDERS = `<path d="M20 119c1-17 12-26 28-29h24c16 3 27 12 28 29" fill="${WHITE}"/>`;

export const HEAD = [
  `<path d="M33 64c-6-20 6-35 27-35s33 15 27 35" fill="${WHITE}"/>`,
  `<circle cx="34" cy="66" r="4.5" fill="${WHITE}"/><circle cx="86" cy="66" r="4.5" fill="${WHITE}"/>`,
  `<path d="M36 58c11-2 20-8 24-17 4 9 13 15 24 17v8c0 15-10 25-24 25S36 81 36 66z" fill="${WHITE}"/>`,
  '<path d="M60 41V30M52 36q-4 9-13 12M68 36q4 9 13 12M58 73.5q2 1.8 4 0" stroke-width="2"/>',
  '<g stroke-width="2.4"><circle cx="49.5" cy="64" r="8"/><circle cx="70.5" cy="64" r="8"/><path d="M57.5 63q2.5-2 5 0"/></g>',
  drawDots(2.3, [
    [33.5, 74.5],
    [86.5, 74.5],
  ]),
].join('');

export const FACES: Record<Expression, string> = {
  happy:
    '<path d="M46.5 65.5q3-4 6 0M67.5 65.5q3-4 6 0" stroke-width="2"/><path d="M53 79q7 7 14 0" stroke-width="2.4"/>',
  asleep:
    '<path d="M46.5 63.5q3 3.5 6 0M67.5 63.5q3 3.5 6 0" stroke-width="2"/><path d="M56 81q4 2 8 0" stroke-width="2.4"/>',
  worried:
    drawDots(1.8, [
      [49.5, 64],
      [70.5, 64],
    ]) + '<path d="M55 82q5-3 10 0" stroke-width="2.4"/>',
};

const BUN = `<circle cx="60" cy="22" r="11.5" fill="${WHITE}"/><path d="M54 20q6-6 12 0" stroke-width="2"/>`;
const SUMMER_DRESS =
  '<path d="M45 91q15 19 30 0"/><path d="M33 110h.1M43 113h.1M41 103h.1M54 112h.1M66 112h.1M77 113h.1M79 103h.1M87 110h.1"/>';
const SUN_HAT = `<path d="M38 39c0-27 44-27 44 0" fill="${YELLOW}"/><path d="M14 48c10-15 82-15 92 0-8 6-24-2-46-2s-38 8-46 2z" fill="${YELLOW}"/>`;
const NECKLACE = '<path d="M47.5 95h.1M53 100h.1M60 102h.1M67 100h.1M72.5 95h.1" stroke-width="4.4"/>';
const CARDIGAN =
  '<path d="M45 91l15 19 15-19M60 110v9M45 91l-5 11 12-2M75 91l5 11-12-2"/>' + drawDots(1.6, [[66, 115]]);
const SCARF_END = `<path d="M66 98l3 21h11l-4-24z" fill="${YELLOW}"/>`;
const SCARF = `${SCARF_END}<path d="M41 84q19 13 38 0l3 10q-22 15-44 0z" fill="${YELLOW}"/>`;
const DOWN_JACKET = `${SCARF_END}<path d="M39 82q21 14 42 0l3 13q-24 16-48 0z" fill="${YELLOW}"/><path d="M26 106h14M86 106h8M47 112h14"/>`;
const WOOL_HAT = `<circle cx="60" cy="13" r="6" fill="${WHITE}"/><path d="M34 42c0-31 52-31 52 0" fill="${YELLOW}"/><path d="M31 42q29-10 58 0v10q-29-10-58 0z" fill="${WHITE}"/>`;

export const OUTFITS: Record<ClothingLevel, { behindHead: string; overHead: string }> = {
  1: { behindHead: SUMMER_DRESS, overHead: SUN_HAT },
  2: { behindHead: NECKLACE + BUN, overHead: '' },
  3: { behindHead: CARDIGAN + BUN, overHead: '' },
  4: { behindHead: SCARF + BUN, overHead: '' },
  5: { behindHead: DOWN_JACKET, overHead: WOOL_HAT },
};

/** The shaft crosses the background, so it takes `shaftColor`; the handle lies on her white shoulder. */
export function drawUmbrella(canopyColor: string, shaftColor: string): string {
  const shaft = `<path d="M92 99V5" stroke="${shaftColor}"/><path d="M92 100v8a5 5 0 0 1-10 0"/>`;
  const canopy = `<path d="M56 34c4-31 68-31 72 0q-9-7-18 0-9-7-18 0-9-7-18 0-9-7-18 0z" fill="${canopyColor}"/>`;
  return `<g transform="rotate(16 92 100)">${shaft}${canopy}</g>`;
}
