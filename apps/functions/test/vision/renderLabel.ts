import { createRequire } from 'node:module';
import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf',
);
const LABEL_WIDTH = 640;
const MARGIN = 40;

export function renderText(text: string, fontSize: number) {
  const markup = text.replaceAll('&', '&amp;');
  return sharp({
    text: {
      text: markup,
      font: `Geist Bold ${fontSize}`,
      fontfile: FONT_PATH,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer();
}

export function renderBarcode(text: string, format = 'ean13') {
  return bwipjs.toBuffer({
    bcid: format,
    text,
    scale: 3,
    height: 12,
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
}

export function createCanvas(width: number, height: number, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Renders a JPEG of centered rows, each a text with its font size or an image. */
export async function renderLabel(
  rows: (readonly [string, number] | Buffer)[],
  background?: string,
) {
  const overlays = [];
  let top = MARGIN;
  for (const row of rows) {
    const input = Buffer.isBuffer(row) ? row : await renderText(...row);
    const { width, height } = await sharp(input).metadata();
    overlays.push({ input, top, left: Math.round((LABEL_WIDTH - width) / 2) });
    top += height + MARGIN;
  }
  return createCanvas(LABEL_WIDTH, top, background).composite(overlays).jpeg().toBuffer();
}
