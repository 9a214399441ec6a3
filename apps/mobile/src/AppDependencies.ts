import type { FirebaseServices } from '@/api/BackendContext';
import type { MediaStore } from '@/api/mediaStore';
import type { Platform } from '@/platform/types';

/** Everything that an entry point supplies to `<App>`. */
export interface AppDependencies {
  platform: Platform;
  firebase: FirebaseServices;
  mediaStore: MediaStore;
}
