import { doc, limit, query, type Firestore, type Query } from 'firebase/firestore';
import { useState } from 'react';
import type { z } from 'zod';
import type { ListState, QueryState } from '@/lib/queryState';
import { useBackend } from './BackendContext';
import { convertFirebaseError } from './firebaseErrors';
import { listenToDocument, listenToQuery } from './listeners';
import { useSubscription } from './useSubscription';

const PAGE_SIZE = 50;

/** Listens to a document. Its data is `null` when it is missing or the rules hide it from this user. */
export function useLiveDocument<Data>(
  path: string,
  schema: z.ZodType<Data>,
): QueryState<Data | null> {
  const { firestore } = useBackend();
  return useSubscription(path, ({ onData, onError }) =>
    listenToDocument(
      doc(firestore, path),
      schema,
    )({
      onData,
      onError: (error) =>
        convertFirebaseError(error).code === 'permission_denied' ? onData(null) : onError(error),
    }),
  );
}

/** Listens to the first pages of a query. `key` identifies the query. */
export function useLiveList<Data>(
  key: string,
  buildQuery: (firestore: Firestore) => Query,
  schema: z.ZodType<Data>,
): ListState<Data> {
  const { firestore } = useBackend();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const state = useSubscription<Data[]>(
    key,
    (observer) => listenToQuery(query(buildQuery(firestore), limit(rowLimit)), schema)(observer),
    rowLimit,
  );
  return {
    ...state,
    loadMore: state.data?.length === rowLimit ? () => setRowLimit(rowLimit + PAGE_SIZE) : undefined,
  };
}
