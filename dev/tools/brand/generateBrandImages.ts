// Renders the app's icons from its logo. Run: npx tsx dev/tools/brand/generateBrandImages.ts
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = join(__dirname, '../../../frontend/assets');

/** `logoShare` is the logo's share of the width. Android masks the outer third of an adaptive icon. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, logoShare: 0.76, background: '#ECFDF5' },
  { name: 'adaptive-icon', sizePx: 1024, logoShare: 0.52 },
  { name: 'monochrome-icon', sizePx: 1024, logoShare: 0.52, isSilhouette: true },
  { name: 'notification-icon', sizePx: 96, logoShare: 0.92, isSilhouette: true },
  { name: 'splash-icon', sizePx: 512, logoShare: 1 },
];

/** Returns the logo as a white drop with the plant cut out. */
function toSilhouette(logoShapes: string): string {
  const maskShapes = logoShapes
    .replace(/#A7F3D0|#FFFFFF/g, 'black')
    .replace(/#059669|#047857/g, 'white');
  return `<mask id="logo">${maskShapes}</mask><rect width="64" height="64" fill="white" mask="url(#logo)"/>`;
}

async function generateBrandImages(): Promise<void> {
  const logoShapes = (await readFile(join(ASSET_DIRECTORY, 'art/logo.svg'), 'utf8')).replace(
    /<\/?svg.*?>/g,
    '',
  );
  for (const { name, sizePx, logoShare, background, isSilhouette } of IMAGES) {
    const viewSize = 64 / logoShare;
    const origin = (64 - viewSize) / 2;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${isSilhouette ? toSilhouette(logoShapes) : logoShapes}</svg>`;
    await sharp(Buffer.from(svg))
      .flatten(background ? { background } : false)
      .toFile(join(ASSET_DIRECTORY, 'brand', `${name}.png`));
  }
}

void generateBrandImages();
