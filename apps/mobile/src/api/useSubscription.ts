import { useEffect, useEffectEvent, useState } from 'react';
import type { QueryState } from '@/lib/queryState';
import { convertFirebaseError } from './firebaseErrors';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

/** Starts a listener and returns the function that stops it. */
export type Subscribe<Data> = (observer: Observer<Data>) => () => void;

/** Keeps the latest value of a listener, and restarts the listener when `key` changes. */
export function useSubscription<Data>(key: string, subscribe: Subscribe<Data>): QueryState<Data> {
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
    [attemptKey],
  );

  const currentState = state?.attemptKey === attemptKey ? state : undefined;
  return {
    data: currentState?.data,
    error: currentState?.error ?? null,
    refetch: () => setAttemptCount((count) => count + 1),
  };
}
