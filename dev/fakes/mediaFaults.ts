import { AppError } from '@shelfwyrm/types';
import type { MediaStore } from '@/api/mediaStore';

export type MediaFault = 'none' | 'fail' | 'slow';

export const SLOW_UPLOAD_DELAY_MS = 5_000;

/** Wraps `store` so that each upload fails or is delayed according to `getFault()`. */
export function injectMediaFaults(store: MediaStore, getFault: () => MediaFault): MediaStore {
  return {
    ...store,
    async put(key, bytes) {
      const fault = getFault();
      if (fault === 'fail')
        throw new AppError('upload_failed', `Injected upload fault: key=${key}`);
      if (fault === 'slow')
        await new Promise<void>((resolve) => setTimeout(resolve, SLOW_UPLOAD_DELAY_MS));
      await store.put(key, bytes);
    },
  };
}
