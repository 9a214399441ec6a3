import { AppError } from '@shelfwyrm/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStore, KeyValueStorage } from '@/platform/types';
import { splitIntoBatches } from '../batches';
import { createSerialQueue } from '../serialQueue';
import { createPhotoFiles } from './photoFiles';
import { parsePhotoTask, type PhotoTask } from './photoTask';
import type { PendingPhoto, PhotoQueueState } from './types';

const FORMAT_VERSION = 1;
const KEYS_PER_CALL = 250;

/** The durable tasks of one user, at most one per media key, and the state derived from them. */
export interface PhotoTaskTable {
  store: StoreApi<PhotoQueueState>;
  tasks: ReadonlyMap<string, PhotoTask>;
  /** Loads the stored tasks once, then runs `operation` with no other operation in progress. */
  runExclusively: (operation: () => void | Promise<void>) => Promise<void>;
  /** Inserts or replaces tasks. Requires `runExclusively`. */
  saveTasks: (tasks: readonly PhotoTask[]) => Promise<void>;
  /** Stores `bytes` and their `upload` task. Requires `runExclusively`. */
  saveUpload: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Requires `runExclusively`. */
  deleteTask: (task: PhotoTask) => Promise<void>;
  readUpload: (key: string) => Promise<Uint8Array>;
  markFailed: (key: string) => void;
}

export function createPhotoTaskTable(
  userId: string,
  storage: KeyValueStorage,
  files: FileStore,
): PhotoTaskTable {
  const keyPrefix = `photos/v${FORMAT_VERSION}/${userId}/`;
  const store = createStore<PhotoQueueState>(() => ({ pendingPhotos: new Map() }));
  const tasks = new Map<string, PhotoTask>();
  const photoFiles = createPhotoFiles(userId, storage, files);
  const runSerially = createSerialQueue();
  let isLoaded = false;

  function publishPhotos(changes: (readonly [string, PendingPhoto | null])[]): void {
    const previousPhotos = store.getState().pendingPhotos;
    if (!changes.some(([key, photo]) => photo !== null || previousPhotos.has(key))) return;
    const pendingPhotos = new Map(previousPhotos);
    for (const [key, photo] of changes) {
      if (photo) pendingPhotos.set(key, photo);
      else pendingPhotos.delete(key);
    }
    store.setState({ pendingPhotos });
  }

  async function createPendingPhoto(task: PhotoTask): Promise<PendingPhoto | null> {
    if (task.type === 'remove') return null;
    const { key, rejectionCode } = task;
    const status = { hasFailed: rejectionCode !== undefined, rejectionCode };
    if (task.type === 'copy') return { ...status, source: { key: task.sourceKey } };
    // One missing file must not prevent the other tasks from loading.
    const uri = await photoFiles.getFileUri(key).catch(() => null);
    return { ...status, source: uri === null ? { key } : { uri } };
  }

  async function registerTasks(newTasks: readonly PhotoTask[]): Promise<void> {
    const changes = await Promise.all(
      newTasks.map(async (task) => [task.key, await createPendingPhoto(task)] as const),
    );
    for (const task of newTasks) tasks.set(task.key, task);
    publishPhotos(changes);
  }

  async function loadTasks(): Promise<void> {
    const storageKeys = await storage.getAllKeys();
    const fileKeys = photoFiles.getRecordedKeys(storageKeys);
    const taskStorageKeys = storageKeys.filter((key) => key.startsWith(keyPrefix));
    for (const batch of splitIntoBatches(taskStorageKeys, KEYS_PER_CALL)) {
      const values = Object.values(await storage.getMany(batch));
      await registerTasks(values.map(parsePhotoTask).filter((task) => task !== null));
    }
    for (const key of fileKeys.filter((fileKey) => tasks.get(fileKey)?.type !== 'upload')) {
      const isTaskCorrupt = !tasks.has(key) && taskStorageKeys.includes(keyPrefix + key);
      await (isTaskCorrupt ? registerTasks([{ type: 'upload', key }]) : photoFiles.removeFile(key));
    }
    isLoaded = true;
  }

  async function saveTasks(newTasks: readonly PhotoTask[]): Promise<void> {
    for (const batch of splitIntoBatches(newTasks, KEYS_PER_CALL)) {
      const releasedUploads = batch.filter(
        ({ type, key }) => type === 'remove' && tasks.get(key)?.type === 'upload',
      );
      await storage.setMany(
        Object.fromEntries(batch.map((task) => [keyPrefix + task.key, JSON.stringify(task)])),
      );
      await registerTasks(batch);
      await Promise.all(releasedUploads.map(({ key }) => photoFiles.removeFile(key)));
    }
  }

  return {
    store,
    tasks,
    saveTasks,
    readUpload: photoFiles.readFile,

    runExclusively: (operation) =>
      runSerially(async () => {
        try {
          if (!isLoaded) await loadTasks();
          await operation();
        } catch (cause) {
          throw new AppError('storage_write_failed', `Photo storage failed: userId=${userId}`, {
            cause,
          });
        }
      }),

    // A file is written before its task and removed after it, so a crash leaves no task without one.
    async saveUpload(key, bytes) {
      try {
        await photoFiles.writeFile(key, bytes);
        await saveTasks([{ type: 'upload', key }]);
      } catch (error) {
        await photoFiles.removeFile(key);
        throw error;
      }
    },

    async deleteTask({ type, key }) {
      await storage.removeItem(keyPrefix + key);
      tasks.delete(key);
      publishPhotos([[key, null]]);
      if (type === 'upload') await photoFiles.removeFile(key);
    },

    markFailed(key) {
      const photo = store.getState().pendingPhotos.get(key);
      if (photo && !photo.hasFailed) publishPhotos([[key, { ...photo, hasFailed: true }]]);
    },
  };
}
