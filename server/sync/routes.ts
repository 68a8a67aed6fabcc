import { z } from 'zod';
import {
  caseDownloadReplySchema,
  caseDownloadSchema,
  syncStateSchema,
} from '../../domain/schemas/sync';
import { readCasesJson } from '../cases/readCase';
import { sendJsonFields } from '../http/json';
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
    async ({ session, body }, reply) =>
      sendJsonFields(reply, { cases: await readCasesJson(services.db, session.user, body.ids) }),
  );
};
