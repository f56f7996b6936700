import { statusAt } from '@ilson/domain';
import { iso } from './instants.js';
import { personView, proCardView } from './people.js';
import { quoteSummaryView, quoteView, requestSummaryView } from './requests.js';

function paramsOf({ hidden, params }, noteHidden) {
  if (hidden) return null;
  return noteHidden && params?.note ? { ...params, note: null } : params;
}

const previewView = (message) => ({
  id: message.id,
  seq: message.seq,
  senderId: message.senderId,
  type: message.type,
  body: message.hidden ? null : message.body,
  event: message.event,
  sentAt: iso(message.sentAt),
  hidden: message.hidden,
});

/** @param quote the thread's quote, whose hidden note is left out of every message that has it */
export function messageView(message, quote) {
  const view = previewView(message);
  view.threadId = message.threadId;
  view.clientId = message.clientId;
  view.imageKey = message.hidden ? null : message.imageKey;
  view.params = paramsOf(message, quote?.noteHidden);
  view.readAt = iso(message.readAt);
  return view;
}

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

export function listedThreadView(thread, viewerId, now) {
  const { request, customer, pro } = thread;
  const closedReason = closedReasonAt(thread, now);
  const lastMessage = previewView(thread.lastMessage);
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
    customer: customer ? personView(customer) : null,
    pro: pro ? proCardView(pro) : null,
    request: {
      subcategoryId: request.subcategoryId,
      status: statusAt(request, now),
      hidden: request.hidden,
      expiresAt: iso(request.expiresAt),
    },
    acceptance: quoteSummaryView(thread.quote, request, now),
  };
}

export function threadView(thread, viewerId, now) {
  const { request, quote } = thread;
  return Object.assign(listedThreadView(thread, viewerId, now), {
    lastMessage: messageView(thread.lastMessage, quote),
    request: Object.assign(requestSummaryView(request, now), { reviewed: request.reviewed }),
    acceptance: quoteView(quote, request, now),
  });
}
