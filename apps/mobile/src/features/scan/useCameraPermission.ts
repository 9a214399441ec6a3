import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '@/platform/PlatformContext';
import type { CameraPermission } from '@/platform/types';
import { showErrorToast } from '@/state/toastStore';

interface CameraAccess {
  /** `undefined` while the system prompt is open. */
  permission: CameraPermission | undefined;
  openSettings: () => void;
}

export function useCameraPermission(): CameraAccess {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>();
  const [isInSettings, setIsInSettings] = useState(false);

  // Android's permission prompt also changes AppState, so only a return from Settings asks again.
  useEffect(() => {
    if (!isInSettings) {
      camera.requestPermission().then(setPermission, () => setPermission('denied'));
      return;
    }
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInSettings(state !== 'active'),
    );
    return () => subscription.remove();
  }, [camera, isInSettings]);

  function openSettings(): void {
    setIsInSettings(true);
    camera.openSettings().catch(showErrorToast);
  }

  return { permission, openSettings };
}
