import type { CallableName, CallableRequest, CallableResponse } from '@shelfwyrm/types';
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useBackend } from './BackendContext';

/** Wraps the read-only callable function `name` in a query. A `null` request disables it. */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name> | null,
  options?: Pick<
    UseQueryOptions<CallableResponse<Name>>,
    'staleTime' | 'gcTime' | 'placeholderData'
  >,
): UseQueryResult<CallableResponse<Name>> {
  const { callFunction } = useBackend();
  return useQuery<CallableResponse<Name>>({
    ...options,
    queryKey: [name, request],
    queryFn: request ? () => callFunction(name, request) : skipToken,
  });
}
