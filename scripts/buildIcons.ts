// Renders the icons, splash screen, widget images and the accuracy page's picture from the portrait.
import { writeFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { buildPortraitSvg } from '@/components/portrait/buildPortraitSvg';
import { COLORS } from '@/theme';
import { writeWidgetImages } from './writeWidgetImages';

const OUTPUT_DIRECTORY = 'assets/images';
const PAGE_PORTRAIT_PATH = 'server/src/accuracy/page/resources/static/portrait.svg';
const { xml } = buildPortraitSvg({ clothingLevel: 4 }, COLORS.light);

/** The portrait centred on a square, taking `portraitShare` of its side. */
function placePortrait(portraitShare: number): string {
  const margin = 50 * (1 - portraitShare);
  return xml.replace(
    '<svg ',
    `<svg x="${margin}" y="${margin - 3 * portraitShare}" width="${100 * portraitShare}" height="${100 * portraitShare}" `,
  );
}

/** Android draws only the alpha channel of these icons, so her black lines become transparent. */
function toSilhouette(content: string): string {
  return `<mask id="portrait">${content}</mask><rect width="100" height="100" fill="#fff" mask="url(#portrait)"/>`;
}

function renderSquare(sizePx: number, content: string): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  );
}

// An adaptive icon and Android's splash icon are cropped to a circle of about 60% of their side.
const IMAGES: Record<string, Sharp> = {
  icon: renderSquare(1024, placePortrait(0.86)).flatten({ background: COLORS.light.background }),
  'adaptive-icon': renderSquare(1024, placePortrait(0.52)),
  'monochrome-icon': renderSquare(1024, toSilhouette(placePortrait(0.52))),
  'notification-icon': renderSquare(96, toSilhouette(placePortrait(1))),
  splash: renderSquare(1024, placePortrait(0.72)),
};

for (const [name, image] of Object.entries(IMAGES)) {
  void image.png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
writeFileSync(PAGE_PORTRAIT_PATH, xml);
writeWidgetImages();
