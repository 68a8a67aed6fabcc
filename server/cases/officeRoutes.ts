import { CHANGE_ROUTES } from '../../domain/changeRoutes';
import {
  assignmentSchema,
  cancelSchema,
  caseEditSchema,
  closeSchema,
  newCaseSchema,
  returnSchema,
} from '../../domain/schemas/caseInput';
import { writeReplySchema } from '../../domain/schemas/replies';
import { claimReceipt } from '../db/receipts';
import { idParams, type Routes } from '../http/routes';
import { ADMIN_ONLY, writerOf } from '../http/signInCheck';
import { amendCase } from './amendCase';
import { applyOnce, assignmentTo, replayOf, workOnCases } from './caseWork';
import { changeRoutesOn } from './changeRoute';
import { createCase } from './createCases';

const response = { 200: writeReplySchema };

export const officeCaseRoutes: Routes = async (app, services) => {
  app.post('/cases', { config: ADMIN_ONLY, schema: { body: newCaseSchema, response } }, request =>
    workOnCases(services, writerOf(request), work => createCase(work, request.body)),
  );

  const amendmentSchema = caseEditSchema.extend(assignmentSchema.partial().shape);
  app.patch(
    CHANGE_ROUTES.edit.path,
    { config: ADMIN_ONLY, schema: { params: idParams, body: amendmentSchema, response } },
    request =>
      workOnCases(services, writerOf(request), async work => {
        const { id } = request.params;
        const isNew = await claimReceipt(work.trx, work.writer, `edit ${id}`);
        return isNew ? { case: await amendCase(work, id, request.body) } : replayOf(work, id);
      }),
  );

  app.post(
    CHANGE_ROUTES.assign.path,
    { config: ADMIN_ONLY, schema: { params: idParams, body: assignmentSchema, response } },
    request =>
      workOnCases(services, writerOf(request), async work => {
        const payload = await assignmentTo(work, request.body.assigneeId);
        return applyOnce(work, request.params.id, { op: 'assign', payload });
      }),
  );

  const route = changeRoutesOn(app, services);
  route('return', returnSchema, ADMIN_ONLY);
  route('close', closeSchema, ADMIN_ONLY);
  route('cancel', cancelSchema, ADMIN_ONLY);
};
