import { AppError } from '@shelfwyrm/types';
import { fromByteArray } from 'base64-js';
import type { MediaStore } from '@/api/mediaStore';

/** Creates a write-once `MediaStore` in memory. `injectMediaFaults` makes it fail or be slow. */
export function createMemoryMediaStore(): MediaStore {
  const bytesByKey = new Map<string, Uint8Array>();

  function readBytes(key: string): Promise<Uint8Array> {
    const bytes = bytesByKey.get(key);
    return bytes
      ? Promise.resolve(new Uint8Array(bytes))
      : Promise.reject(new AppError('not_found', `Media not found: key=${key}`));
  }

  return {
    put(key, bytes) {
      if (!bytesByKey.has(key)) bytesByKey.set(key, new Uint8Array(bytes));
      return Promise.resolve();
    },
    get: readBytes,
    url: async (key) => ({ uri: `data:image/jpeg;base64,${fromByteArray(await readBytes(key))}` }),
    remove(key) {
      bytesByKey.delete(key);
      return Promise.resolve();
    },
  };
}
