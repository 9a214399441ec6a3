import { AppError } from '@shelfwyrm/types';
import type { FileStore, KeyValueStorage } from '@/platform/types';

const FORMAT_VERSION = 1;

/** The durable files that hold the bytes of `upload` tasks, by media key. */
export interface PhotoFiles {
  /** Returns the media keys of the files that `storageKeys` record. */
  getRecordedKeys: (storageKeys: readonly string[]) => string[];
  getFileUri: (key: string) => Promise<string>;
  readFile: (key: string) => Promise<Uint8Array>;
  writeFile: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Never rejects: after a failure the file stays recorded. */
  removeFile: (key: string) => Promise<void>;
}

function getFileName(key: string): string {
  return `photo-${key.slice(key.lastIndexOf('/') + 1)}.jpg`;
}

/** A file's record is written before it and removed after it, so every orphan file can be found. */
export function createPhotoFiles(
  userId: string,
  storage: KeyValueStorage,
  files: FileStore,
): PhotoFiles {
  const keyPrefix = `photoFiles/v${FORMAT_VERSION}/${userId}/`;
  const getFileUri = (key: string): Promise<string> => files.getFileUri(getFileName(key));

  return {
    getFileUri,
    getRecordedKeys: (storageKeys) =>
      storageKeys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),

    async readFile(key) {
      try {
        return await files.readBytes(await getFileUri(key));
      } catch (cause) {
        throw new AppError('stored_row_corrupt', `Photo file is unreadable: key=${key}`, { cause });
      }
    },

    async writeFile(key, bytes) {
      await storage.setItem(keyPrefix + key, getFileName(key));
      await files.writeFile(getFileName(key), bytes);
    },

    removeFile: (key) =>
      files
        .removeFile(getFileName(key))
        .then(() => storage.removeItem(keyPrefix + key))
        .catch(() => undefined),
  };
}
