import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../types';
import { convertPathToUri } from './fileUri';

export function CameraPreview({ ref, isActive, onError, style }: CameraPreviewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  // With a position as `device`, the library reports a missing camera through onError.
  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
    />
  );
}
