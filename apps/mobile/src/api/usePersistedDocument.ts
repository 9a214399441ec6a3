import { doc } from 'firebase/firestore';
import type { z } from 'zod';
import type { QueryState } from '@/lib/queryState';
import { usePlatform } from '@/platform/PlatformContext';
import type { KeyValueStorage } from '@/platform/types';
import { useBackend } from './BackendContext';
import { listenToDocument } from './listeners';
import { useSubscription } from './useSubscription';

const STORAGE_KEY_PREFIX = 'documents/v1/';

/** Listens to a document, and starts from its last stored copy so that a cold start works offline. */
export function usePersistedDocument<Data>(
  path: string,
  schema: z.ZodType<Data>,
): QueryState<Data | null> {
  const { firestore } = useBackend();
  const { storage } = usePlatform();
  const storageKey = STORAGE_KEY_PREFIX + path;

  return useSubscription(path, ({ onData, onError }) => {
    let needsStoredCopy = true;
    // The stored copy is only a cache: when it cannot be read or written, the listener still delivers.
    storage
      .getItem(storageKey)
      .then(
        (json) =>
          needsStoredCopy && json !== null && onData(schema.nullable().parse(JSON.parse(json))),
      )
      .catch(() => undefined);

    const stopListener = listenToDocument(
      doc(firestore, path),
      schema,
    )({
      onError,
      onData(data) {
        needsStoredCopy = false;
        onData(data);
        storage.setItem(storageKey, JSON.stringify(data)).catch(() => undefined);
      },
    });
    return () => {
      needsStoredCopy = false;
      stopListener();
    };
  });
}

export async function clearPersistedDocuments(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter((key) => key.startsWith(`${STORAGE_KEY_PREFIX}users/${userId}`)),
  );
}
