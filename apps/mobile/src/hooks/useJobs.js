import { fetchJobs } from '../services/quotes.service';
import { keys } from './keys';
import { usePagedQuery } from './usePagedQuery';

/** The pro's quotes under one of the domain's `JOB_TABS`, with every tab's `counts`. */
export const useJobs = (tab) =>
  usePagedQuery(keys.jobs(tab), (page) => fetchJobs({ tab, ...page }));
