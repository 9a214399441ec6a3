import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '@/lib/errorMessages';
import type { QueryState } from '@/lib/queryState';
import { useIsOnline } from '@/platform/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { MissingState } from './MissingState';
import { ScrollBody } from './ScrollBody';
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

interface DocumentViewProps<Data> {
  query: QueryState<Data | null>;
  missingMessage: string;
  children: (data: Data) => ReactNode;
}

/** Every state of a screen that shows one document. */
export function DocumentView<Data>({
  query,
  missingMessage,
  children,
}: DocumentViewProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <ScrollBody>
      {query.data === null ? (
        <MissingState message={missingMessage} onRetry={query.refetch} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollBody>
  );
}
