// Joins pictures from `npm run screenshots` into the README's images.
import sharp from 'sharp';

const SCREEN = { width: 390, height: 844 };
const GAP = 20;
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="24"/></svg>`,
);

const SCREENSHOT_NAMES_BY_IMAGE = {
  overview: ['today.light', 'today-rain-soon.dark', 'radar.dark', 'plan-good.light', 'site-storm.light'],
  'more-screens': ['hourly.light', 'week.dark', 'italy.light', 'trip.dark', 'snow.dark'],
};

async function writeImage(imageName: string, screenshotNames: string[]): Promise<void> {
  const screens = await Promise.all(
    screenshotNames.map(async (name, index) => ({
      input: await sharp(`screenshots/${name}.png`)
        .resize(SCREEN)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (SCREEN.width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + screens.length * (SCREEN.width + GAP), height: SCREEN.height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#3A3A3A' } })
    .composite(screens)
    .png({ palette: true })
    .toFile(`docs/screenshots/${imageName}.png`);
}

for (const [imageName, screenshotNames] of Object.entries(SCREENSHOT_NAMES_BY_IMAGE)) {
  void writeImage(imageName, screenshotNames);
}
