import { useInfiniteQuery } from '@tanstack/react-query';

function joinPages({ pages }) {
  // An item put back into a cached page may come again with the next one.
  const byId = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return { ...pages[0], items: [...byId.values()] };
}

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
