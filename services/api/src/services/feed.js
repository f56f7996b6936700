import { Refusal } from '@ilson/domain';
import { categoryById } from '../catalogue/index.js';
import { addDismissal, listFeed, removeDismissal } from '../models/feed.js';
import { findTrade } from '../models/pros.js';
import { feedCardView } from '../views/requests.js';
import { proChannels } from './channels.js';
import { boundsOf, pageOf } from './paging.js';
import { findDeal, partIn } from './requestAccess.js';

const FIRST_DAY = '0000-01-01';
const LAST_DAY = '9999-12-31';

export function createFeedService({ database, clock, act }) {
  const changeDismissal = (change) => (user, requestId) =>
    act(user, async (tx) => {
      const { role } = await partIn(tx, await findDeal(tx, requestId), user.id);
      if (role !== 'pro') throw new Refusal('own_request');
      await change(tx, { proId: user.id, requestId });
    });

  return {
    async list(user, { categoryId, dateFrom = FIRST_DAY, dateTo = LAST_DAY, cursor, limit }) {
      if (categoryId && !categoryById.has(categoryId)) {
        throw new Refusal('unknown_subcategory', { field: 'categoryId' });
      }
      if (dateTo < dateFrom) throw new Refusal('dates_reversed', { field: 'dateTo' });
      const bounds = boundsOf({ cursor, limit });
      const rows = await database.read(async (tx) => {
        const trade = await findTrade(tx, { userId: user.id });
        if (!trade) throw new Refusal('profile_required');
        const channels = proChannels(trade, categoryId);
        const now = clock.now();
        return listFeed(tx, { proId: user.id, channels, dateFrom, dateTo, now, ...bounds });
      });
      return pageOf(rows, bounds, feedCardView);
    },

    dismiss: changeDismissal(addDismissal),
    undismiss: changeDismissal(removeDismissal),
  };
}
