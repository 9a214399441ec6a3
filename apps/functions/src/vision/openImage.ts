import { AppError, LIMITS } from '@shelfwyrm/types';
import type { Sharp } from 'sharp';

const SIGNATURE_BYTE_COUNT = 12;
/** Leading bytes, in hexadecimal. Checking them keeps other formats away from libvips's parsers. */
const PHOTO_SIGNATURES = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
  avif: /^.{8}6674797061766966/,
};

/** Maps a failure of a sharp `operation` to `image_invalid`. */
export async function mapDecodeError<Output>(operation: Promise<Output>): Promise<Output> {
  try {
    return await operation;
  } catch (cause) {
    throw new AppError('image_invalid', 'Image data cannot be decoded', { cause });
  }
}

/** Like `openImage`, but checks only the header. The caller decodes through `mapDecodeError`. */
export async function openImageHeader(bytes: Buffer): Promise<Sharp> {
  if (bytes.length > LIMITS.uploadBytes) {
    throw new AppError(
      'image_too_large',
      `Image too large: byteCount=${bytes.length} limit=${LIMITS.uploadBytes}`,
    );
  }
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  if (!Object.values(PHOTO_SIGNATURES).some((pattern) => pattern.test(signature))) {
    throw new AppError('image_invalid', `Unsupported image format: signature=${signature}`);
  }

  const { default: sharp } = await import('sharp');
  // Some cameras write JPEGs that decode with warnings, so only errors fail.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await mapDecodeError(image.metadata());
  if (width * height > LIMITS.uploadPixels) {
    throw new AppError(
      'image_too_large',
      `Image too large: width=${width} height=${height} pixelLimit=${LIMITS.uploadPixels}`,
    );
  }
  return image;
}

/**
 * Returns an auto-oriented pipeline for a JPEG, PNG, WebP or AVIF photo.
 * Rejects with `image_too_large` past `LIMITS`, and with `image_invalid` for any other content.
 */
export async function openImage(bytes: Buffer): Promise<Sharp> {
  const image = await openImageHeader(bytes);
  // A reduced decode detects truncated pixel data.
  await mapDecodeError(image.clone().resize(8, 8, { fit: 'fill' }).raw().toBuffer());
  return image;
}
