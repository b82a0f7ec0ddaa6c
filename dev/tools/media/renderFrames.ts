import { fileURLToPath } from 'node:url';
import type { Language } from '@ritumitra/domain';
import escape from 'lodash/escape.js';
import sharp from 'sharp';
import tokens from '../../../frontend/src/theme/tokens.json';

const WIDTH = 640;
const HEIGHT = 360;
const ART_DIRECTORY = new URL('../../../frontend/assets/art/', import.meta.url);
const { colors, tones } = tokens;

const FONT_SCRIPTS: Record<Language, string> = {
  en: 'Devanagari',
  hi: 'Devanagari',
  mr: 'Devanagari',
  te: 'Telugu',
  gu: 'Gujarati',
  kn: 'Kannada',
};

/** Returns a WebP image of the drawing in front of a landscape. */
export async function renderThumbnail(drawingName: string): Promise<Buffer> {
  return createCanvas(`
    <rect width="100%" height="100%" fill="${tones.water.fill}"/>
    <path d="M0 230Q130 150 300 220T640 190V360H0Z" fill="${tones.primary.border}"/>
    <path d="M0 290Q320 230 640 290V360H0Z" fill="${colors.primaryMedium}"/>
    <circle cx="320" cy="180" r="135" fill="${colors.surface}"/>`)
    .composite([
      { input: await renderDrawing('weather-partly-cloudy', 110), left: 36, top: 24 },
      { input: await renderDrawing(drawingName, 190), left: 225, top: 85 },
    ])
    .webp({ quality: 80 })
    .toBuffer();
}

interface Slide {
  language: Language;
  title: string;
  caption: string;
  drawingName: string;
}

/** Returns a PNG image with `title` on a green band, and `caption` beside the drawing. */
export async function renderSlide({
  language,
  title,
  caption,
  drawingName,
}: Slide): Promise<Buffer> {
  const titleImage = await renderText(title, language, {
    size: 28,
    width: 590,
    color: colors.textInverse,
  });
  const captionImage = await renderText(caption, language, {
    size: 34,
    width: 380,
    color: colors.text,
  });
  return createCanvas(`
    <rect width="100%" height="100%" fill="${tones.primary.fill}"/>
    <rect width="100%" height="64" fill="${tones.primary.foreground}"/>`)
    .composite([
      { input: titleImage.data, left: 24, top: Math.round(32 - titleImage.info.height / 2) },
      { input: await renderDrawing(drawingName, 180), left: 28, top: 110 },
      { input: captionImage.data, left: 236, top: Math.round(200 - captionImage.info.height / 2) },
    ])
    .png()
    .toBuffer();
}

function createCanvas(shapes: string) {
  return sharp(Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`));
}

function renderDrawing(name: string, size: number): Promise<Buffer> {
  return sharp(fileURLToPath(new URL(`${name}.svg`, ART_DIRECTORY)))
    .resize(size, size, { fit: 'inside' })
    .png()
    .toBuffer();
}

function renderText(
  text: string,
  language: Language,
  { size, width, color }: { size: number; width: number; color: string },
) {
  const script = FONT_SCRIPTS[language];
  const fontUrl = import.meta.resolve(
    `@expo-google-fonts/noto-sans-${script.toLowerCase()}/700Bold/NotoSans${script}_700Bold.ttf`,
  );
  return sharp({
    text: {
      text: `<span foreground="${color}">${escape(text)}</span>`,
      font: `Noto Sans ${script} Bold ${size}`,
      fontfile: fileURLToPath(fontUrl),
      width,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
}
