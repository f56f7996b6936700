import { accountInput, inquiryInput, token } from '@ilson/domain';
import * as z from 'zod';
import { Badges, Inquiry, Nothing, Notification, pageOf, User } from './replies.js';
import { pageQuery, route } from './route.js';

const readInput = z.object({ ids: z.array(token).max(200).optional() });

const device = z.object({
  token: z.string().regex(/^[!-~]{1,256}$/),
  platform: z.enum(['ios', 'android', 'web']),
});

export async function accountRoutes(app) {
  const { accounts, notifications } = app.services;

  route(app, 'GET /me', { summary: 'Your account', reply: User }, ({ user }) => accounts.get(user));

  route(
    app,
    'PATCH /me',
    { summary: 'Change your name, photo, mode or alerts', body: accountInput, reply: User },
    ({ user, body }) => accounts.update(user, body),
  );

  route(app, 'DELETE /me', { summary: 'Delete your account', reply: Nothing }, ({ user }) =>
    accounts.delete(user),
  );

  route(app, 'GET /me/badges', { summary: 'Your unread counts', reply: Badges }, ({ user }) =>
    notifications.badges(user),
  );

  route(
    app,
    'GET /notifications',
    { summary: 'Your notifications, newest first', query: pageQuery, reply: pageOf(Notification) },
    ({ user, query }) => notifications.list(user, query),
  );

  route(
    app,
    'POST /notifications/read',
    { summary: 'Mark some notifications read, or all', body: readInput, reply: Badges },
    ({ user, body }) => notifications.markRead(user, body),
  );

  route(
    app,
    'POST /devices',
    { summary: 'Register this installation', body: device, reply: device, created: true },
    ({ user, body }) => notifications.registerDevice(user, body),
  );

  route(
    app,
    'POST /support-inquiries',
    {
      summary: 'Write to support',
      body: inquiryInput,
      reply: Inquiry,
      created: true,
      rate: 'complaint',
    },
    ({ user, body }) => accounts.contactSupport(user, body),
  );
}
