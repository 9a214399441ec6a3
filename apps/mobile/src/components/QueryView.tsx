import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '@/lib/errorMessages';
import type { QueryState } from '@/lib/queryState';
import { useIsOnline } from '@/platform/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="That didn't load"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title="You're offline"
        message="This needs a connection. It will load as soon as you're back online."
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
