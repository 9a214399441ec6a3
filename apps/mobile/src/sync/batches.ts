export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let index = 0; index < values.length; index += batchSize) {
    batches.push(values.slice(index, index + batchSize));
  }
  return batches;
}

/** After a failure, starts no further task and rejects once those in progress have settled. */
export async function runConcurrently<Value>(
  values: readonly Value[],
  concurrency: number,
  runTask: (value: Value) => Promise<void>,
): Promise<void> {
  const iterator = values.values();
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (let next = iterator.next(); !next.done && errors.length === 0; next = iterator.next()) {
      await runTask(next.value).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
