import { CHANNEL_COUNT, type Bitmap } from '../../vision/bitmap';
import { toImagePoint, type TextBox } from '../../vision/ocr/textBox';

const GRID_SIZE = 48;
/** Height of the sampled strip in line heights; it covers the swatch and the bottle. */
const STRIP_HEIGHT = 20;
const BIN_SHIFT = 5;
/** Keeps a weight for neutral pixels, so that a black or gray paint still gets a color. */
const NEUTRAL_WEIGHT = 250;

/** Returns the dominant color around `nameBox` as `#RRGGBB`, favoring near and saturated pixels. */
export function estimatePaintColor(bitmap: Bitmap, nameBox: TextBox): string | undefined {
  const bins = new Map<string, { weight: number; weightedSums: number[] }>();
  for (let sampleIndex = 0; sampleIndex < GRID_SIZE ** 2; sampleIndex++) {
    const offsetX = (sampleIndex % GRID_SIZE) / GRID_SIZE - 0.5;
    const offsetY = Math.floor(sampleIndex / GRID_SIZE) / GRID_SIZE - 0.5;
    const { x, y } = toImagePoint(nameBox, {
      x: offsetX * nameBox.width,
      y: offsetY * nameBox.height * STRIP_HEIGHT,
    });
    if (x < 0 || y < 0 || x >= bitmap.width || y >= bitmap.height) continue;

    const byteOffset = (Math.floor(y) * bitmap.width + Math.floor(x)) * CHANNEL_COUNT;
    const channels = [...bitmap.data.subarray(byteOffset, byteOffset + 3)];
    const chroma = Math.max(...channels) - Math.min(...channels);
    const weight = (NEUTRAL_WEIGHT + chroma ** 2) / (1 + Math.abs(offsetY * STRIP_HEIGHT));
    const binKey = channels.map((value) => value >> BIN_SHIFT).join();
    const bin = bins.get(binKey);
    bins.set(binKey, {
      weight: (bin?.weight ?? 0) + weight,
      weightedSums: channels.map(
        (value, index) => (bin?.weightedSums[index] ?? 0) + value * weight,
      ),
    });
  }

  const [dominantBin] = [...bins.values()].sort((first, second) => second.weight - first.weight);
  if (!dominantBin) return undefined;
  const meanChannels = dominantBin.weightedSums.map((sum) => Math.round(sum / dominantBin.weight));
  return `#${Buffer.from(meanChannels).toString('hex').toUpperCase()}`;
}
