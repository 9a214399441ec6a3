import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

/** Contended transactions can exhaust the SDK's default of 5, which callers see as an internal error. */
const MAX_ATTEMPT_COUNT = 8;

/**
 * A transaction whose writes are deferred to its end. Firestore requires every read to precede
 * every write; deferring lets functions that do both call each other. A read does not see a queued write.
 */
export interface UnitOfWork extends ServerContext {
  transaction: Transaction;
  queueWrite: (write: (transaction: Transaction) => void) => void;
}

/**
 * A read that loses a lock conflict can fail with INVALID_ARGUMENT, which the SDK does not retry.
 * Nothing was committed, so it is rethrown as ABORTED.
 */
function rethrowAsRetryable(error: unknown): never {
  if (error instanceof Error && error.message.includes('Transaction is invalid or closed'))
    throw Object.assign(new Error(error.message, { cause: error }), { code: GrpcStatus.ABORTED });
  throw error;
}

export function runTransaction<Result>(
  firestore: Firestore,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) => task(transaction).catch(rethrowAsRetryable), {
    maxAttempts: MAX_ATTEMPT_COUNT,
  });
}

export function runUnitOfWork<Result>(
  context: ServerContext,
  task: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.firestore, async (transaction) => {
    const writes: ((transaction: Transaction) => void)[] = [];
    const result = await task({
      ...context,
      transaction,
      queueWrite: (write) => writes.push(write),
    });
    for (const write of writes) write(transaction);
    return result;
  });
}
