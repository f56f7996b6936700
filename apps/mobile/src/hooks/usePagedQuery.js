import { useInfiniteQuery } from '@tanstack/react-query';

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/**
 * A `{items, nextCursor}` list, for `PagedList`. `data` is the first page with every page's items.
 * @param fetchPage takes `{cursor}`
 */
export function usePagedQuery(queryKey, fetchPage, options) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    ...options,
  });
}
