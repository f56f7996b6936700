import { iso } from './instants.js';
import { personView, proCardView } from './people.js';
import { quoteView, requestSummaryView } from './requests.js';

function paramsOf({ hidden, params }, noteHidden) {
  if (hidden) return null;
  return noteHidden && params?.note ? { ...params, note: null } : params;
}

/** @param quote the thread's quote, whose hidden note is left out of every message that has it */
export const messageView = (message, quote) => ({
  id: message.id,
  threadId: message.threadId,
  seq: message.seq,
  senderId: message.senderId,
  clientId: message.clientId,
  type: message.type,
  body: message.hidden ? null : message.body,
  imageKey: message.hidden ? null : message.imageKey,
  event: message.event,
  params: paramsOf(message, quote?.noteHidden),
  sentAt: iso(message.sentAt),
  readAt: iso(message.readAt),
  hidden: message.hidden,
});

export const acknowledgementView = ({ clientId, id, sentAt, seq }) => ({
  clientId,
  id,
  sentAt: iso(sentAt),
  seq,
});

/** A thread closes on time, whether or not anything has recorded it yet. */
export function closedReasonAt({ closedReason, closesAt }, now) {
  return closedReason ?? (closesAt !== null && closesAt <= now ? 'time_passed' : null);
}

export function threadView(thread, viewerId, now) {
  const closedReason = closedReasonAt(thread, now);
  const lastMessage = messageView(thread.lastMessage, thread.quote);
  return {
    id: thread.id,
    requestId: thread.requestId,
    customerId: thread.customerId,
    proId: thread.proId,
    closed: closedReason !== null,
    closedReason,
    lastMessageAt: lastMessage.sentAt,
    lastMessage,
    lastSeq: thread.lastSeq,
    unreadCount: viewerId === thread.customerId ? thread.customerUnread : thread.proUnread,
    hiddenSeqs: thread.hiddenSeqs,
    customerReadSeq: thread.customerReadSeq,
    proReadSeq: thread.proReadSeq,
    customer: personView(thread.customer),
    pro: proCardView(thread.pro),
    request: Object.assign(requestSummaryView(thread.request, now), {
      reviewed: thread.request.reviewed,
    }),
    acceptance: quoteView(thread.quote, thread.request, now),
  };
}
