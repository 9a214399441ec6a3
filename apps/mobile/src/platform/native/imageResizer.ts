import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { AppError } from '@shelfwyrm/types';
import type { ImageResizer } from '../types';

const JPEG_QUALITY = 85;
/** The library applies the EXIF orientation to the pixels, then adds this rotation. */
const ROTATION_DEGREES = 0;
/** EXIF metadata can contain GPS coordinates. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxSidePx) {
    try {
      const image = await NativeImageResizer.createResizedImage(
        uri,
        maxSidePx,
        maxSidePx,
        'JPEG',
        JPEG_QUALITY,
        ROTATION_DEGREES,
        undefined,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      return image.uri;
    } catch (cause) {
      throw new AppError('image_invalid', `Image resize failed: uri=${uri}`, { cause });
    }
  },
};
