import { useEffect, useEffectEvent, useState } from 'react';
import type { QueryState } from '@/lib/queryState';
import { convertFirebaseError } from './firebaseErrors';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

/** Starts a listener and returns the function that stops it. */
export type Subscribe<Data> = (observer: Observer<Data>) => () => void;

/**
 * Keeps the latest value of a listener. A new `key` restarts the listener and clears the value; a
 * new `version` restarts it and keeps the value until the next one arrives.
 */
export function useSubscription<Data>(
  key: string,
  subscribe: Subscribe<Data>,
  version = 0,
): QueryState<Data> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<{ attemptKey: string; data?: Data; error?: Error }>();
  const attemptKey = `${key}#${attemptCount}`;
  const startListener = useEffectEvent(subscribe);

  useEffect(
    () =>
      startListener({
        onData: (data) => setState({ attemptKey, data }),
        onError: (error) => setState({ attemptKey, error: convertFirebaseError(error) }),
      }),
    [attemptKey, version],
  );

  const currentState = state?.attemptKey === attemptKey ? state : undefined;
  return {
    data: currentState?.data,
    error: currentState?.error ?? null,
    refetch: () => setAttemptCount((count) => count + 1),
  };
}
