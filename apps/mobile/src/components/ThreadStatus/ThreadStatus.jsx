import QuoteStatus from '../QuoteStatus/QuoteStatus';
import StatusPill from '../StatusPill/StatusPill';

/** The request's status, unless this thread's quote has dropped out of it. */
export default function ThreadStatus({ thread: { request, acceptance } }) {
  if (acceptance.endReason) return <QuoteStatus quote={acceptance} request={request} />;
  return <StatusPill request={request} />;
}
