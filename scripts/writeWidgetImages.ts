import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { UMBRELLA_CANVAS_WIDTH, wrapPortraitParts } from '@/components/portrait/buildPortraitSvg';
import { drawUmbrella, FACES, HEAD, OUTFITS, SHOULDERS } from '@/components/portrait/portraitParts';
import { COLORS } from '@/theme';

const ICON_DIRECTORY = 'assets/weather-icons';
const OUTPUT_DIRECTORY = 'assets/widget';
/** The tallest portrait of the widget, 68 points, on a 3× screen. */
const LAYER_HEIGHT_PX = 204;

function listPortraitLayers(): { name: string; svg: string }[] {
  return [
    ...Object.entries(OUTFITS).map(([clothingLevel, { behindHead, overHead }]) => ({
      name: `outfit-${clothingLevel}`,
      svg: wrapPortraitParts(SHOULDERS + behindHead + HEAD + overHead),
    })),
    ...Object.entries(FACES).map(([expression, face]) => ({
      name: `face-${expression}`,
      svg: wrapPortraitParts(face),
    })),
    ...Object.entries(COLORS).map(([scheme, colors]) => ({
      name: `umbrella-${scheme}`,
      svg: wrapPortraitParts(drawUmbrella(colors.rain, colors.text), UMBRELLA_CANVAS_WIDTH),
    })),
  ];
}

function readGlyphPath(fileName: string): string {
  const pathData = /<path d="([^"]+)"/.exec(readFileSync(path.join(ICON_DIRECTORY, fileName), 'utf8'))?.[1];
  if (!pathData) throw new Error(`${fileName} has no path element`);
  return pathData.replace(/\s+/g, ' ');
}

/** The portrait as PNG layers for iOS, and the sky icons as path data for Android. */
export function writeWidgetImages(): void {
  for (const { name, svg } of listPortraitLayers()) {
    void sharp(Buffer.from(svg))
      .resize({ height: LAYER_HEIGHT_PX })
      .png({ palette: true })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }

  const glyphPaths = readdirSync(ICON_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => [path.parse(fileName).name, readGlyphPath(fileName)]);
  writeFileSync(
    `${OUTPUT_DIRECTORY}/glyph-paths.json`,
    `${JSON.stringify(Object.fromEntries(glyphPaths), null, 2)}\n`,
  );
}
