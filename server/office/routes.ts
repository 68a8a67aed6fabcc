import { hongKongDate } from '../../domain/dates';
import {
  bulkAssignmentReplySchema,
  bulkAssignmentSchema,
  overviewSchema,
} from '../../domain/schemas/office';
import { applyToCase, assignmentTo, workOnCases } from '../cases/caseWork';
import { claimReceipt } from '../db/receipts';
import type { Routes } from '../http/routes';
import { ADMIN_ONLY, writerOf } from '../http/signInCheck';
import { readOverview } from './overview';

export const officeRoutes: Routes = async (app, services) => {
  app.get('/overview', { config: ADMIN_ONLY, schema: { response: { 200: overviewSchema } } }, () =>
    readOverview(services.db, hongKongDate(services.now())),
  );

  app.post(
    '/cases/assign',
    {
      config: ADMIN_ONLY,
      schema: { body: bulkAssignmentSchema, response: { 200: bulkAssignmentReplySchema } },
    },
    request =>
      workOnCases(services, writerOf(request), async work => {
        // Sorted, so that two overlapping selections take their locks in one order.
        const ids = [...new Set(request.body.ids)].sort();
        if (await claimReceipt(work.trx, work.writer, 'assignMany')) {
          const payload = await assignmentTo(work, request.body.assigneeId);
          for (const id of ids) await applyToCase(work, id, { op: 'assign', payload });
        }
        return { assigned: ids.length };
      }),
  );
};
