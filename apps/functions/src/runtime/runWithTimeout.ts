import { AppError, type ErrorCode } from '@shelfwyrm/types';

/**
 * Runs `task` and rejects with `errorCode` after `timeoutMs`. A result that arrives late because
 * the task blocked the event loop is also rejected.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  errorCode: ErrorCode,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeoutError = new AppError(errorCode, `Deadline exceeded: timeoutMs=${timeoutMs}`);
  const startedAt = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(timeoutError);
      controller.abort(timeoutError);
    }, timeoutMs);
  });
  try {
    const result = await Promise.race([task(controller.signal), timeout]);
    if (performance.now() - startedAt > timeoutMs) throw timeoutError;
    return result;
  } finally {
    clearTimeout(timer);
  }
}
