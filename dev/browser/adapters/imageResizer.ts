import type { ImageResizer } from '@/platform/types';

/** Draws `source` at the given size and resolves to the URL of the JPEG. */
export async function encodeJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2d canvas context is unavailable');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 }));
}

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxSidePx) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    return encodeJpeg(image, Math.round(image.width * scale), Math.round(image.height * scale));
  },
};
