import { readDay, token, typed } from '@ilson/domain';
import { FeedCard, Nothing, pageOf } from './replies.js';
import { pageQuery, route } from './route.js';

const feedQuery = pageQuery.extend({
  categoryId: token.optional(),
  dateFrom: typed(readDay).optional(),
  dateTo: typed(readDay).optional(),
});

export async function feedRoutes(app) {
  const { feed } = app.services;

  route(
    app,
    'GET /feed',
    { summary: 'Open requests that match your profile', query: feedQuery, reply: pageOf(FeedCard) },
    ({ user, query }) => feed.list(user, query),
  );

  route(
    app,
    'PUT /feed/dismissed/:requestId',
    { summary: 'Not interested', reply: Nothing },
    ({ user, params }) => feed.dismiss(user, params.requestId),
  );

  route(
    app,
    'DELETE /feed/dismissed/:requestId',
    { summary: 'Undo “not interested”', reply: Nothing },
    ({ user, params }) => feed.undismiss(user, params.requestId),
  );
}
