export const ALERT_KINDS = ['messages', 'quotes', 'feed', 'other'];

const aboutRequest = { subject: 'request', alert: 'quotes' };

/**
 * Each type of notification: what its `subjectId` names, and the toggle that silences its alert.
 * The `feed` toggle covers `feed.new`, which leaves no row in the list.
 */
export const NOTIFICATIONS = {
  message: { subject: 'thread', alert: 'messages' },
  quote_sent: aboutRequest,
  quote_revised: aboutRequest,
  quote_withdrawn: aboutRequest,
  quote_declined: aboutRequest,
  pro_unavailable: aboutRequest,
  hired: aboutRequest,
  other_hired: aboutRequest,
  completion_asked: aboutRequest,
  completed: aboutRequest,
  cancelled: aboutRequest,
  expired: aboutRequest,
  review_received: { subject: 'request', alert: 'other' },
  verification_approved: { subject: 'verification', alert: 'other' },
  verification_rejected: { subject: 'verification', alert: 'other' },
};
