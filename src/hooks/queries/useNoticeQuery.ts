import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { RefusedCallError } from '../../contract/errors';
import { createCoalescer } from '../../domain/classroom/createCoalescer';
import { SECOND_MS } from '../../domain/common/time';
import { subscribeToNotices } from '../../services/classroom/subscribeToNotices';
import { useBaseServices } from '../useBaseServices';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

interface NoticeQueryOptions<Data> {
  key: readonly unknown[];
  load(): Promise<Data>;
  /** Stops listening and polling once it returns true. */
  isFinal?(data: Data): boolean;
  /** Returns true when a change just before the socket first connects need not be fetched. */
  skipsFirstRefetch?(data: Data): boolean;
}

/** Reads from the server again on each notice, on reconnect, on foreground and on a slow poll. */
export function useNoticeQuery<Data extends { noticeChannel: string }>({
  key,
  load,
  isFinal,
  skipsFirstRefetch,
}: NoticeQueryOptions<Data>) {
  const { serverUrl } = useBaseServices().platform;
  const query = useQuery({
    queryKey: key,
    queryFn: load,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data && isFinal?.(state.data) ? false : POLL_INTERVAL_MS,
  });
  const { error, refetch } = query;
  // The last data outlives a lost connection or a server fault, but not a withdrawn access.
  const data = error instanceof RefusedCallError && error.status < 500 ? undefined : query.data;
  const channel = data && !isFinal?.(data) ? data.noticeChannel : null;
  const canSkipRefetch = useEffectEvent(() => data && skipsFirstRefetch?.(data));

  useEffect(() => {
    if (channel === null) return;
    // Without coalescing, a stream of notices would cancel every fetch before it finished.
    const requestRefetch = createCoalescer(() => refetch());
    return subscribeToNotices(serverUrl, channel, isFirstConnection => {
      if (!isFirstConnection || !canSkipRefetch()) requestRefetch();
    });
  }, [serverUrl, channel, refetch]);

  return { data, error, refetch };
}
