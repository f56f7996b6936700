import { useMutation } from '@tanstack/react-query';
import { fetchProReviews, patchReview, postReview } from '../services/reviews.service';
import { keys, keysTouchedByRequest } from './keys';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

export const useProReviews = (userId) =>
  usePagedQuery(keys.proReviews(userId), (params) => fetchProReviews(userId, params));

/** Writes the request's review, or edits the one that it has. */
export function useSaveReview({ id, hiredProId, review }) {
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (input) => (review ? patchReview(review.id, input) : postReview(id, input)),
    // After a refusal too: if a first reply was lost, the next try must be an edit.
    onSettled() {
      refresh(...keysTouchedByRequest(id), keys.pro(hiredProId), keys.proReviews(hiredProId));
    },
  }).mutateAsync;
}
