import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@ilson/domain';
import { addListings, removeListings } from '../models/feed.js';
import { updateRequest } from '../models/requests.js';
import { updateThread } from '../models/threads.js';
import { requestChannels } from './channels.js';
import { followingRequest } from './conversation.js';

const isListed = ({ status, hidden, customerSuspended, acceptCount }) =>
  status === 'open' && !hidden && !customerSuspended && acceptCount < LIMITS.activeQuotes;

const listingOf = (request) => ({
  channels: requestChannels(request),
  requestId: request.id,
  customerId: request.customerId,
  dateFrom: request.dateFrom,
  dateTo: request.dateTo,
  expiresAt: request.expiresAt,
});

/** Puts a request that was just posted in the feeds, and tells the pros who are connected. */
export async function listNewRequest(tx, request) {
  const listing = listingOf(request);
  await addListings(tx, listing);
  const { channels, requestId, customerId } = listing;
  tx.publish('requestPosted', { channels, requestId, customerId });
}

/**
 * The one way to change a locked request, which keeps the feeds and its threads in step with it.
 * @param quotes the request's quotes, whose pros hear of the change along with the customer
 */
export async function changeRequest(tx, { request, quotes }, changes) {
  const changed = await updateRequest(tx, request, changes);
  if (isListed(changed) !== isListed(request)) {
    await (isListed(changed) ? addListings : removeListings)(tx, listingOf(changed));
  }
  const copies = followingRequest(changed);
  if (!isDeepStrictEqual(copies, followingRequest(request))) {
    for (const { threadId } of quotes) await updateThread(tx, { id: threadId }, copies);
  }
  const userIds = [request.customerId, ...quotes.map((quote) => quote.proId)];
  tx.tell(userIds, 'request.changed', { requestId: request.id });
  return changed;
}
