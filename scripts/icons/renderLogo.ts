import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const LOGO_PATH = path.join(__dirname, 'logo.svg');
const TRANSPARENT = '#0000';
const FOREGROUND_STYLESHEET = '#background { display: none }';
/** White on black, for use as an alpha channel. */
const MASK_STYLESHEET = '#background, #wing, #eye { fill: #000 } #sound-waves { stroke: #fff }';

/** Renders the logo's whole view box as a square PNG. */
export type LogoRenderer = (sizePx: number) => Promise<Buffer>;

function loadLogo(sizePx: number, stylesheet?: string): Sharp {
  return sharp(LOGO_PATH, { svg: { stylesheet } }).resize(sizePx, sizePx);
}

/** Has no alpha channel: App Store Connect rejects an icon with one. */
export function renderOpaqueSquare(sizePx: number): Promise<Buffer> {
  return loadLogo(sizePx).removeAlpha().png().toBuffer();
}

export function renderCircle(sizePx: number): Promise<Buffer> {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return loadLogo(sizePx)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

export function renderForeground(sizePx: number): Promise<Buffer> {
  return loadLogo(sizePx, FOREGROUND_STYLESHEET).png().toBuffer();
}

/** For icons that Android tints, which use only the alpha channel. */
export async function renderSilhouette(sizePx: number): Promise<Buffer> {
  const alpha = await loadLogo(sizePx, MASK_STYLESHEET).extractChannel('red').png().toBuffer();
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: '#fff' } })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

/** Pads or crops a square image around its centre, without scaling it. */
export function resizeCanvas(image: Buffer, imageSizePx: number, canvasSizePx: number): Sharp {
  const marginPx = Math.abs(canvasSizePx - imageSizePx) / 2;
  const origin = { left: marginPx, top: marginPx };
  return canvasSizePx > imageSizePx
    ? sharp(image).extend({ ...origin, right: marginPx, bottom: marginPx, background: TRANSPARENT })
    : sharp(image).extract({ ...origin, width: canvasSizePx, height: canvasSizePx });
}
