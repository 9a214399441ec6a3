import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../types';
import { CameraPreview } from './CameraPreview';

export const camera: Camera = {
  async requestPermission() {
    const status = VisionCamera.cameraPermissionStatus;
    const isGranted =
      status === 'not-determined'
        ? await VisionCamera.requestCameraPermission()
        : status === 'authorized';
    return isGranted ? 'granted' : 'denied';
  },
  openSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
