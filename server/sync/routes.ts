import { z } from 'zod';
import {
  caseDownloadReplySchema,
  caseDownloadSchema,
  syncStateSchema,
} from '../../domain/schemas/sync';
import { readCases } from '../cases/readCase';
import type { Routes } from '../http/routes';
import { awaitChange } from './longPoll';
import { readSyncState } from './syncState';

export const syncRoutes: Routes = async (app, services) => {
  app.get(
    '/sync',
    {
      schema: {
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: syncStateSchema },
      },
    },
    (request, reply) =>
      request.query.since
        ? awaitChange(services, request, reply, request.query.since)
        : readSyncState(services, request.session.user),
  );

  app.post(
    '/sync/cases',
    { schema: { body: caseDownloadSchema, response: { 200: caseDownloadReplySchema } } },
    async ({ session, body }) => ({ cases: await readCases(services.db, session.user, body.ids) }),
  );
};
