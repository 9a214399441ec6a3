import { CHANNEL_COUNT, type Bitmap, type Rectangle } from './bitmap';

const SAMPLE_COUNT_PER_SIDE = 200;
const MIN_CHANNEL_DIFFERENCE = 40;

/**
 * Returns the bounds of the pixels that differ from the top-left pixel: the product in a studio
 * shot, and all of any other photo. `marginRatio` is a fraction of the longer side of the image.
 */
export function findContentArea({ data, width, height }: Bitmap, marginRatio = 0): Rectangle {
  const step = Math.ceil(Math.max(width, height) / SAMPLE_COUNT_PER_SIDE);
  const background = [...data.subarray(0, 3)];
  let [minX, minY, maxX, maxY] = [width, height, -1, -1];
  for (let y = 0; y < height; y += step) {
    for (let x = 0; x < width; x += step) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      if (
        background.every(
          (value, channel) =>
            Math.abs((data[offset + channel] ?? 0) - value) < MIN_CHANNEL_DIFFERENCE,
        )
      )
        continue;
      minX = Math.min(minX, x);
      maxX = Math.max(maxX, x);
      minY = Math.min(minY, y);
      maxY = y;
    }
  }
  if (maxX < 0) return { left: 0, top: 0, width, height };
  const margin = step + Math.round(marginRatio * Math.max(width, height));
  const [left, top] = [Math.max(0, minX - margin), Math.max(0, minY - margin)];
  return {
    left,
    top,
    width: Math.min(width, maxX + margin) - left,
    height: Math.min(height, maxY + margin) - top,
  };
}
