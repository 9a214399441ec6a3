import { MINUTE_MS } from '@shelfwyrm/logic';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useBackend } from './BackendContext';
import type { MediaSize, MediaSource } from './mediaStore';

/** Each `attemptCount` resolves a new source, with the current ID token. */
export function useMediaSource(
  mediaKey: string | undefined,
  size: MediaSize,
  attemptCount: number,
): MediaSource | undefined {
  const { mediaStore } = useBackend();
  return useQuery({
    queryKey: ['mediaSource', mediaKey, size, attemptCount],
    queryFn: mediaKey === undefined ? skipToken : () => mediaStore.url(mediaKey, size),
    networkMode: 'always',
    staleTime: MINUTE_MS,
  }).data;
}
