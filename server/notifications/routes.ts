import { z } from 'zod';
import { markReadSchema } from '../../domain/schemas/alert';
import { optionalParameter } from '../../domain/schemas/fields';
import { pageSchema } from '../../domain/schemas/paging';
import { alertListReplySchema, unreadReplySchema } from '../../domain/schemas/replies';
import type { Routes } from '../http/routes';
import { countUnread, listAlerts, markRead } from './inbox';

const querystring = pageSchema.extend({
  cursor: optionalParameter(z.coerce.number().int()),
  unread: optionalParameter(z.stringbool()),
});

export const notificationRoutes: Routes = async (app, { db, feed }) => {
  app.get(
    '/notifications',
    { schema: { querystring, response: { 200: alertListReplySchema } } },
    ({ session, query }) => listAlerts(db, session.user, query),
  );

  app.post(
    '/notifications/read',
    { schema: { body: markReadSchema, response: { 200: unreadReplySchema } } },
    async ({ session: { user }, body }) => {
      await markRead(db, user, body);
      feed.announce([user.id]);
      return countUnread(db, user);
    },
  );
};
