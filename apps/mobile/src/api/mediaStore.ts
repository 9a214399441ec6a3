export type MediaSize = 'full' | 'thumbnail';

/** An image source for expo-image. `cacheKey` is stable across ID token refreshes. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** Stores photos by key. Keys are write-once. Every method rejects with an `AppError`. */
export interface MediaStore {
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  url: (key: string, size?: MediaSize) => Promise<MediaSource>;
  get: (key: string) => Promise<Uint8Array>;
  remove: (key: string) => Promise<void>;
}
