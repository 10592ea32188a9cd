import sharp from 'sharp';
import { SCREEN_TOURS } from '../e2e/support/screenTours';
import { runWithWebBuild, type OpenApp } from '../e2e/support/webBuild';

const OUTPUT_PATH = 'docs/screens.png';
const SCREEN = { width: 390, height: 844 };
const CORNER_RADIUS = 36;
const MARGIN = 24;
const BACKGROUND_COLOR = '#DCE3EE';

const SHOTS = [
  { tourName: 'motion', screenName: 'home-armed', colorScheme: 'light' },
  { tourName: 'detectors', screenName: 'motion-trial', colorScheme: 'dark' },
  { tourName: 'comingBack', screenName: 'turn-off', colorScheme: 'light' },
  { tourName: 'motion', screenName: 'alarm', colorScheme: 'dark' },
  { tourName: 'history', screenName: 'history', colorScheme: 'light' },
  { tourName: 'detectors', screenName: 'find-ringing', colorScheme: 'light' },
] as const;

const ANIMATION_MS = 1500;
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`,
);

async function captureScreen(
  openApp: OpenApp,
  { tourName, screenName, colorScheme }: (typeof SHOTS)[number],
): Promise<Buffer> {
  const app = await openApp({ viewport: SCREEN, colorScheme, deviceScaleFactor: 2 });
  let screenshot: Buffer | undefined;
  await SCREEN_TOURS[tourName](app, async name => {
    if (name === screenName) {
      await app.page.waitForTimeout(ANIMATION_MS);
      screenshot = await app.page.screenshot({ style: '.panel-toggle { visibility: hidden }' });
    }
  });
  await app.page.close();
  if (!screenshot) {
    throw new Error(`Tour ${tourName} has no screen named ${screenName}`);
  }
  return sharp(screenshot)
    .resize(SCREEN)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

runWithWebBuild(async openApp => {
  const screens: Buffer[] = [];
  for (const shot of SHOTS) {
    screens.push(await captureScreen(openApp, shot));
  }
  const columnWidth = SCREEN.width + MARGIN;
  const size = { width: MARGIN + screens.length * columnWidth, height: SCREEN.height + 2 * MARGIN };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(
      screens.map((input, index) => ({ input, left: MARGIN + index * columnWidth, top: MARGIN })),
    )
    .toFile(OUTPUT_PATH);
});
