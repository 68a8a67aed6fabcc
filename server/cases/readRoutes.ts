import { z } from 'zod';
import { hongKongDate } from '../../domain/dates';
import { caseSchema } from '../../domain/schemas/case';
import { caseListQuerySchema } from '../../domain/schemas/caseFilter';
import { caseListReplySchema, caseReplySchema } from '../../domain/schemas/replies';
import { sendJsonFields } from '../http/json';
import { idParams, type Routes } from '../http/routes';
import { listCases } from './listCases';
import { readCase, readCaseJson } from './readCase';

export const caseReadRoutes: Routes = async (app, { db, now }) => {
  app.get(
    '/cases',
    { schema: { querystring: caseListQuerySchema, response: { 200: caseListReplySchema } } },
    async ({ session, query }, reply) =>
      sendJsonFields(reply, await listCases(db, session.user, query, hongKongDate(now()))),
  );

  app.get(
    '/cases/:id',
    { schema: { params: idParams, response: { 200: caseReplySchema } } },
    async ({ session, params }, reply) =>
      sendJsonFields(reply, { case: await readCaseJson(db, session.user, params.id) }),
  );

  for (const collection of ['checkIns', 'items', 'photos', 'notes'] as const) {
    const reply = z.object({ [collection]: caseSchema.shape[collection] });
    app.get(
      `/cases/:id/${collection.toLowerCase()}`,
      { schema: { params: idParams, response: { 200: reply } } },
      async ({ session, params }) => ({
        [collection]: (await readCase(db, session.user, params.id))[collection],
      }),
    );
  }
};
