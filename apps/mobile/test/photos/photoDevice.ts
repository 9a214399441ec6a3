import { onTestFinished, vi } from 'vitest';
import { createPhotoQueue } from '@/sync/photos/createPhotoQueue';
import { injectMediaFaults } from '../../../../dev/fakes/mediaFaults';
import { createMemoryMediaStore } from '../../../../dev/fakes/memoryMediaStore';
import { createFakeNetwork } from '../../../../test/support/fakeNetwork';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';

export const PHOTO_URI = 'temporary/photo.jpg';
export const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

/** Creates the state that outlives a queue instance: storage, files, network and server. */
export function createPhotoDevice({ isOnline = true, fault = 'none' } = {}) {
  const storedValues = new Map();
  const storedFiles = new Map();
  const server = createMemoryMediaStore();
  const mediaStore = injectMediaFaults(server, () => fault);
  const dependencies = {
    storage: createMemoryStorage(storedValues),
    network: createFakeNetwork(isOnline),
    mediaStore,
    files: {
      readBytes: async (uri) =>
        uri === PHOTO_URI
          ? PHOTO_BYTES
          : (storedFiles.get(uri) ?? Promise.reject(new Error(`ENOENT: ${uri}`))),
      writeFile: async (fileName, bytes) => void storedFiles.set(`durable/${fileName}`, bytes),
      getFileUri: async (fileName) => `durable/${fileName}`,
      removeFile: async (fileName) => void storedFiles.delete(`durable/${fileName}`),
    },
  };
  return {
    ...dependencies,
    storedValues,
    storedFiles,
    server,
    putSpy: vi.spyOn(mediaStore, 'put'),
    setFault: (value) => void (fault = value),
    async startQueue(userId = 'alice') {
      const queue = createPhotoQueue({ ...dependencies, userId });
      onTestFinished(queue.stop);
      await queue.start();
      return queue;
    },
  };
}
