import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns `refresh(...queryKeys)`, which refetches those on screen and marks the rest stale. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return useCallback(
    (...queryKeys) =>
      Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    [queryClient],
  );
}
