/** The part of a TanStack Query result that Firestore listeners also provide. */
export interface QueryState<Data> {
  /** `undefined` until the first result arrives. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface ListState<Data> extends QueryState<Data[]> {
  /** Present when more rows may exist. */
  loadMore: (() => void) | undefined;
}
