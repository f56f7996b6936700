import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchThread, fetchThreads } from '../services/chat.service';
import { keys } from './keys';
import { useLive } from './useLive';
import { usePagedQuery } from './usePagedQuery';

/** One mode's threads, the latest message first. */
export function useThreads(mode) {
  const { chat } = useLive();
  return usePagedQuery(keys.threads(mode), async ({ cursor }) => {
    const page = await fetchThreads({ mode, cursor });
    chat.noteThreads(page.items);
    return page;
  });
}

/** Until it has loaded, the chat list's row stands in, with less of the request and quote. */
export function useThread(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: keys.thread(id),
    queryFn: () => fetchThread(id),
    placeholderData: () =>
      queryClient
        .getQueriesData({ queryKey: keys.threads() })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap(({ items }) => items)
        .find((thread) => thread.id === id),
  });
}

/** The user's `side` of a thread, and the `partner` on the other. */
export const sidesOf = (thread, userId) =>
  thread.customerId === userId
    ? { side: 'customer', partner: thread.pro, partnerId: thread.proId }
    : { side: 'pro', partner: thread.customer, partnerId: thread.customerId };
