import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { compareMessages } from '@/server/src/domain/messages';
import { getOlderMessages } from '@/services/api/generated/api';
import type { Message } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useToday } from '../useClock';

interface ThreadMessages {
  /** Newest first. */
  messages: Message[];
  isLoadingOlder: boolean;
  /** Null when there are no more. Resolves with the error of a failed request. */
  loadOlder: (() => Promise<{ error: unknown }>) | null;
}

/** A thread's synced and queued messages, followed by the older ones that have been fetched. */
export function useThreadMessages(threadDriverId: string): ThreadMessages {
  const { api } = useSession();
  const syncedMessages = useRecordList('messages');
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    // Each day, more messages leave the working set and join the first page.
    queryKey: ['olderMessages', threadDriverId, useToday()],
    queryFn: ({ pageParam }) => getOlderMessages({ threadDriverId, cursor: pageParam }, api),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useSyncStatus('isServerReachable'),
  });

  const messages = useMemo(() => {
    const olderMessages = data?.pages.flatMap((page) => page.messages).reverse() ?? [];
    const messagesById = new Map(
      [...olderMessages, ...syncedMessages]
        .filter((message) => message.threadDriverId === threadDriverId)
        .map((message) => [message.id, message]),
    );
    return [...messagesById.values()].sort(compareMessages).reverse();
  }, [data, syncedMessages, threadDriverId]);

  return { messages, isLoadingOlder: isFetching, loadOlder: hasNextPage ? fetchNextPage : null };
}
