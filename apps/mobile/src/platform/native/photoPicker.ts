import { AppError } from '@shelfwyrm/types';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker } from '../types';
import { camera } from './camera';

async function launchSystemCamera(): Promise<ImagePickerResponse> {
  // The Android manifest declares CAMERA, so launchCamera requires the permission to be granted.
  if ((await camera.requestPermission()) === 'denied') return { errorCode: 'permission' };
  return launchCamera({ mediaType: 'photo', cameraType: 'back', saveToPhotos: false });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The library treats selectionLimit=0 as unlimited.
    if (maxCount < 1) return [];
    const response =
      source === 'camera'
        ? await launchSystemCamera()
        : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    const { errorCode, errorMessage = '', assets = [] } = response;
    if (errorCode) {
      throw new AppError(
        errorCode === 'permission' ? 'camera_denied' : 'internal',
        `Image picker failed: source=${source} errorCode=${errorCode} errorMessage=${errorMessage}`,
      );
    }
    // Android's fallback document picker ignores selectionLimit.
    return assets.flatMap((asset) => asset.uri ?? []).slice(0, maxCount);
  },
};
