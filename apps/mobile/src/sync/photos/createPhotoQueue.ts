import { AppError, LIMITS, mediaKeySchema } from '@shelfwyrm/types';
import { v4 as createUuid } from 'uuid';
import type { MediaStore } from '@/api/mediaStore';
import type { FileStore, KeyValueStorage, NetworkMonitor } from '@/platform/types';
import { createPhotoScheduler } from './photoScheduler';
import type { PhotoTask } from './photoTask';
import { createPhotoTaskTable } from './photoTaskTable';
import type { PhotoQueue } from './types';

export interface PhotoQueueOptions {
  userId: string;
  storage: KeyValueStorage;
  files: FileStore;
  network: NetworkMonitor;
  mediaStore: MediaStore;
}

function createPhotoKey(userId: string, itemId: string): string {
  const key = `users/${userId}/items/${itemId}/${createUuid()}`;
  if (mediaKeySchema.safeParse(key).success) return key;
  throw new AppError('invalid_request', `Invalid media key: key=${key}`);
}

async function readPhotoBytes(files: FileStore, uri: string): Promise<Uint8Array> {
  const bytes = await files.readBytes(uri).catch((cause: unknown) => {
    throw new AppError('image_invalid', 'The file at uri is unreadable', { cause });
  });
  if (bytes.length === 0) throw new AppError('image_invalid', 'The file at uri is empty');
  if (bytes.length > LIMITS.uploadBytes) {
    throw new AppError(
      'image_too_large',
      `Photo too large: byteCount=${bytes.length} limit=${LIMITS.uploadBytes}`,
    );
  }
  return bytes;
}

export function createPhotoQueue({
  userId,
  storage,
  files,
  network,
  mediaStore,
}: PhotoQueueOptions): PhotoQueue {
  const table = createPhotoTaskTable(userId, storage, files);
  const scheduler = createPhotoScheduler(table, mediaStore, network);

  async function updateTasks(operation: () => Promise<void>): Promise<void> {
    await table.runExclusively(operation);
    scheduler.runDueTasks();
  }

  /** A copy never refers to a pending key, because releasing that key cancels its upload. */
  async function saveCopy(key: string, originalKey: string): Promise<void> {
    const originalTask = table.tasks.get(originalKey);
    if (originalTask?.type === 'upload') {
      return table.saveUpload(key, await table.readUpload(originalKey));
    }
    const sourceKey = originalTask?.type === 'copy' ? originalTask.sourceKey : originalKey;
    return table.saveTasks([{ type: 'copy', key, sourceKey, createdAt: Date.now() }]);
  }

  function createDeferredRelease(key: string): PhotoTask {
    const task = table.tasks.get(key);
    const isUploadPending = task && task.type !== 'remove' && !task.rejectionCode;
    return isUploadPending ? { ...task, isReleased: true } : { type: 'remove', key };
  }

  return {
    store: table.store,

    async addPhoto(itemId, uri) {
      const key = createPhotoKey(userId, itemId);
      const bytes = await readPhotoBytes(files, uri);
      await updateTasks(() => table.saveUpload(key, bytes));
      return key;
    },

    async copyPhoto(itemId, sourceKey) {
      const key = createPhotoKey(userId, itemId);
      await updateTasks(() => saveCopy(key, sourceKey));
      return key;
    },

    releasePhotos: (keys) =>
      updateTasks(() => table.saveTasks(keys.map((key) => ({ type: 'remove', key })))),

    releasePhotosAfterUpload: (keys) =>
      updateTasks(() => table.saveTasks(keys.map(createDeferredRelease))),

    async flush() {
      await table.runExclusively(() => undefined);
      await scheduler.flush();
    },

    start: () => table.runExclusively(scheduler.start),

    // The table rejects only if it has never loaded, in which case the scheduler has not started.
    stop: () => table.runExclusively(scheduler.stop).catch(() => undefined),
  };
}
