import type { ErrorCode } from '@shelfwyrm/types';
import type { StoreApi } from 'zustand/vanilla';

export interface PendingPhoto {
  /** What to display until the upload completes: a durable local file, or the original of a copy. */
  source: { uri: string } | { key: string };
  /** True after an attempt has failed. A retry is scheduled unless `rejectionCode` is set. */
  hasFailed: boolean;
  /** Why the photo can never be uploaded. It stays on the device until it is released. */
  rejectionCode?: ErrorCode;
}

export interface PhotoQueueState {
  /** Photos that await upload, by media key. */
  pendingPhotos: ReadonlyMap<string, PendingPhoto>;
}

/** One user's durable queue of photo uploads, copies and removals. */
export interface PhotoQueue {
  store: StoreApi<PhotoQueueState>;
  /** Stores the resized image at `uri` on the device and queues its upload. Resolves to its key. */
  addPhoto: (itemId: string, uri: string) => Promise<string>;
  /** Queues a copy of `sourceKey` for another item. Works offline. Resolves to the new key. */
  copyPhoto: (itemId: string, sourceKey: string) => Promise<string>;
  /** Cancels pending uploads of `keys` and queues their removal. */
  releasePhotos: (keys: readonly string[]) => Promise<void>;
  /** Completes pending uploads first, for `keys` that a concurrent edit may reference again. */
  releasePhotosAfterUpload: (keys: readonly string[]) => Promise<void>;
  /** Resolves when no photo awaits upload; rejects with an `AppError` when an attempt fails. */
  flush: () => Promise<void>;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}
