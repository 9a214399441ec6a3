import { CHANNEL_COUNT, type Bitmap } from '../bitmap';
import { decodeText, type DecodedText } from './decodeText';
import type { OcrModels, PlanarImage } from './ocrModels';
import { toImagePoint, type TextBox } from './textBox';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 960;
/** Zero padding on the right, as in the model's training data. */
const PADDING_WIDTH = 16;

export interface TextLine extends DecodedText {
  box: TextBox;
}

/** Recognition time is proportional to this width. */
export function calculateInputWidth(box: TextBox): number {
  const width = Math.round((INPUT_HEIGHT * box.width) / box.height);
  return Math.min(MAX_INPUT_WIDTH, Math.max(INPUT_HEIGHT / 2, width)) + PADDING_WIDTH;
}

/** Resamples `box` bilinearly to a straight, horizontal strip with values from -1 to 1. */
function rectifyBox(bitmap: Bitmap, box: TextBox): PlanarImage {
  const width = calculateInputWidth(box);
  const columnCount = width - PADDING_WIDTH;
  const data = new Float32Array(3 * width * INPUT_HEIGHT);
  const pixels = bitmap.data;
  const rowStride = bitmap.width * CHANNEL_COUNT;
  const stepX = (-Math.sin(box.angle) * box.height) / INPUT_HEIGHT;
  const stepY = (Math.cos(box.angle) * box.height) / INPUT_HEIGHT;
  const interpolateRow = (offset: number, weight: number): number =>
    (pixels[offset] ?? 0) * (1 - weight) + (pixels[offset + CHANNEL_COUNT] ?? 0) * weight;

  for (let column = 0; column < columnCount; column++) {
    const boxX = ((column + 0.5) / columnCount - 0.5) * box.width;
    const top = toImagePoint(box, { x: boxX, y: box.curvature * boxX ** 2 - box.height / 2 });
    for (let row = 0; row < INPUT_HEIGHT; row++) {
      const x = Math.min(bitmap.width - 1, Math.max(0, top.x + (row + 0.5) * stepX - 0.5));
      const y = Math.min(bitmap.height - 1, Math.max(0, top.y + (row + 0.5) * stepY - 0.5));
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      const offset = Math.floor(y) * rowStride + Math.floor(x) * CHANNEL_COUNT;
      for (let channel = 0; channel < 3; channel++) {
        const value =
          interpolateRow(offset + channel, weightX) * (1 - weightY) +
          interpolateRow(offset + channel + rowStride, weightX) * weightY;
        data[((2 - channel) * INPUT_HEIGHT + row) * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { data, width, height: INPUT_HEIGHT };
}

export async function recognizeLine(
  models: OcrModels,
  bitmap: Bitmap,
  box: TextBox,
): Promise<TextLine> {
  const output = await models.runRecognition(rectifyBox(bitmap, box));
  return { ...decodeText(output, models.characterClasses), box };
}
