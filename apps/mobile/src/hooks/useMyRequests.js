import { LIMITS } from '@ilson/domain';
import { fetchMyRequests } from '../services/requests.service';
import { keys } from './keys';
import { usePagedQuery } from './usePagedQuery';

/** One tab of the user's own requests. Its data has the `counts` of every tab. */
export const useMyRequests = (tab) =>
  usePagedQuery(keys.myRequests(tab), (page) => fetchMyRequests({ tab, ...page }));

export const useIsAtRequestLimit = () =>
  useMyRequests('active').data?.counts.open >= LIMITS.openRequests;
