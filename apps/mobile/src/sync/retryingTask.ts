import { AppError } from '@shelfwyrm/types';
import { createSerialQueue } from './serialQueue';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RetryingTask {
  /** Settles with the outcome of an attempt that starts after this call. */
  run: () => Promise<void>;
  /** Like `run`, for a caller that does not need the outcome. */
  requestRun: () => void;
  scheduleRetry: () => void;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('offline', 'Sync connection was closed');
}

/** Runs one `attempt` at a time, and retries a failure with backoff until `signal` aborts. */
export function createRetryingTask(
  attempt: () => Promise<void>,
  signal: AbortSignal,
): RetryingTask {
  const runSerially = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    retryTimer = setTimeout(() => void enqueueAttempt(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function enqueueAttempt(): Promise<void> {
    if (queuedRun) return queuedRun;
    queuedRun = runSerially(() => {
      queuedRun = null;
      clearTimeout(retryTimer);
      assertNotAborted(signal);
      return attempt();
    });
    queuedRun.catch(scheduleRetry);
    return queuedRun;
  }

  function run(): Promise<void> {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return enqueueAttempt();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { run, requestRun: () => void run(), scheduleRetry };
}
