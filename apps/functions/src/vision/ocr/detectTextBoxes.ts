import { CHANNEL_COUNT, transformBitmap, type Bitmap, type Rectangle } from '../bitmap';
import { fitTextBox } from './fitTextBox';
import type { OcrModels, PlanarImage } from './ocrModels';
import type { Point, TextBox } from './textBox';

const MODEL_STRIDE = 32;
const PLANE_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_REGION_PROBABILITY = 0.55;
const MIN_REGION_PIXEL_COUNT = 14;
const MAX_REGION_COUNT = 100;
/** Sideways text near the edge of a bottle is foreshortened; this restores its height. */
const SIDEWAYS_STRETCH = 1.6;

function toPlanarImage({ data: pixels, width, height }: Bitmap): PlanarImage {
  const pixelCount = width * height;
  const data = new Float32Array(3 * pixelCount);
  PLANE_STATISTICS.forEach(({ mean, deviation }, planeIndex) => {
    const normalizedValues = Float32Array.from(
      { length: 256 },
      (_, value) => (value / 255 - mean) / deviation,
    );
    for (let index = 0; index < pixelCount; index++) {
      const value = pixels[index * CHANNEL_COUNT + 2 - planeIndex] ?? 0;
      data[planeIndex * pixelCount + index] = normalizedValues[value] ?? 0;
    }
  });
  return { data, width, height };
}

/** Returns the pixel indexes of each 4-connected text region. Zeroes them in `probabilities`. */
function extractRegions(probabilities: Float32Array, width: number): number[][] {
  const regions: number[][] = [];
  let region: number[] = [];
  let probabilitySum = 0;
  const visitPixel = (index: number): void => {
    const probability = probabilities[index] ?? 0;
    if (probability < MIN_PIXEL_PROBABILITY) return;
    probabilities[index] = 0;
    probabilitySum += probability;
    region.push(index);
  };

  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    visitPixel(seedIndex);
    if (region.length === 0) continue;
    for (const index of region) {
      if (index % width > 0) visitPixel(index - 1);
      if (index % width < width - 1) visitPixel(index + 1);
      visitPixel(index - width);
      visitPixel(index + width);
    }
    const isProbable = probabilitySum / region.length >= MIN_REGION_PROBABILITY;
    if (isProbable && region.length >= MIN_REGION_PIXEL_COUNT) regions.push(region);
    region = [];
    probabilitySum = 0;
  }
  return regions;
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / MODEL_STRIDE)) * MODEL_STRIDE;
}

export interface DetectionView {
  source: Rectangle;
  /** `source` is scaled so that its longer side has this many pixels. */
  longSide: number;
  /** Rotates the view a quarter turn, since the detector misses much sideways text. */
  isSideways?: boolean;
}

/** Returns the text boxes found in one view of `bitmap`, in the coordinates of `bitmap`. */
export async function detectTextBoxes(
  models: OcrModels,
  bitmap: Bitmap,
  { source, longSide, isSideways }: DetectionView,
): Promise<TextBox[]> {
  const pixelSize = Math.max(source.width, source.height) / longSide;
  const stretch = isSideways ? SIDEWAYS_STRETCH : 1;
  const width = roundToStride((stretch * source.width) / pixelSize);
  const height = roundToStride(source.height / pixelSize);
  // Without an alpha channel, sharp skips premultiplication.
  const resized = await transformBitmap(bitmap, (image) =>
    image.flatten().extract(source).resize(width, height, { fit: 'fill' }),
  );
  const view = isSideways ? await transformBitmap(resized, (image) => image.rotate(90)) : resized;
  const { data: probabilities } = await models.runDetection(toPlanarImage(view));

  const toSourcePoint = (pixelIndex: number): Point => {
    const column = (pixelIndex % view.width) + 0.5;
    const row = Math.floor(pixelIndex / view.width) + 0.5;
    return {
      x: source.left + ((isSideways ? row : column) * source.width) / width,
      y: source.top + ((isSideways ? height - column : row) * source.height) / height,
    };
  };
  return extractRegions(probabilities, view.width)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_REGION_COUNT)
    .map((region) => fitTextBox(region.map(toSourcePoint), pixelSize / Math.sqrt(stretch)));
}
