/** Shares one call of `load` between all callers. A rejection is not cached, so a later call retries. */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | undefined;
  return () => {
    pendingValue ??= load().catch((error: unknown) => {
      pendingValue = undefined;
      throw error;
    });
    return pendingValue;
  };
}
