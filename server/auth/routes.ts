import { z } from 'zod';
import { requiredText } from '../../domain/schemas/fields';
import {
  refreshReplySchema,
  signInReplySchema,
  userReplySchema,
} from '../../domain/schemas/replies';
import { passwordChangeSchema, signInSchema } from '../../domain/schemas/user';
import type { Routes } from '../http/routes';
import { BEFORE_PASSWORD_CHANGE, PUBLIC, writerOf } from '../http/signInCheck';
import { setPushToken } from '../users/accounts';
import { changePassword, signIn } from './credentials';
import { endSession, refreshSession } from './sessions';

export const authRoutes: Routes = async (app, services) => {
  const { db, feed, now } = services;

  app.post(
    '/auth/login',
    { config: PUBLIC, schema: { body: signInSchema, response: { 200: signInReplySchema } } },
    request => signIn(services, { ...request.body, address: request.ip }),
  );

  app.post(
    '/auth/refresh',
    {
      config: PUBLIC,
      schema: {
        body: z.object({ refreshToken: requiredText(200) }),
        response: { 200: refreshReplySchema },
      },
    },
    async ({ body }) => ({ accessToken: await refreshSession(db, body.refreshToken, now()) }),
  );

  app.post(
    '/auth/password',
    {
      config: BEFORE_PASSWORD_CHANGE,
      schema: { body: passwordChangeSchema, response: { 200: userReplySchema } },
    },
    async request => {
      const origin = { address: request.ip, writer: writerOf(request) };
      const user = await changePassword(services, request.session, request.body, origin);
      feed.announce([user.id]);
      return { user };
    },
  );

  app.put(
    '/auth/push-token',
    {
      schema: {
        body: z.object({ pushToken: requiredText(500).nullable() }),
        response: { 200: userReplySchema },
      },
    },
    async ({ session: { user }, body }) => {
      await setPushToken(db, user.id, body.pushToken);
      return { user };
    },
  );

  app.post(
    '/auth/logout',
    { config: BEFORE_PASSWORD_CHANGE, schema: { response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await endSession(db, session.id, now());
      await setPushToken(db, session.user.id, null);
      feed.announce([session.user.id]);
      return reply.status(204).send();
    },
  );
};
