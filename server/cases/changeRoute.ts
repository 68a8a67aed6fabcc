import type { z } from 'zod';
import { CHANGE_ROUTES } from '../../domain/changeRoutes';
import type { Change, ChangeOp } from '../../domain/schemas/change';
import { id } from '../../domain/schemas/fields';
import { writeReplySchema } from '../../domain/schemas/replies';
import { idParams, type Routes } from '../http/routes';
import { writerOf, type ADMIN_ONLY } from '../http/signInCheck';
import { changeCase } from './changeCase';

/** Declares routes whose input, with the record's id from the path, is a change's payload. */
export const changeRoutesOn =
  (...[app, services]: Parameters<Routes>) =>
  (op: ChangeOp, input: z.ZodType<object>, config?: typeof ADMIN_ONLY) => {
    const { method, path } = CHANGE_ROUTES[op];
    const params = path.includes(':recordId') ? idParams.extend({ recordId: id }) : idParams;
    const inQuery = method === 'DELETE';
    app.route<{ Params: { id: string; recordId?: string } }>({
      method,
      url: path,
      config,
      schema: {
        params,
        [inQuery ? 'querystring' : 'body']: input,
        response: { 200: writeReplySchema },
      },
      handler(request) {
        const { id: caseId, recordId } = request.params;
        const payload = {
          ...((inQuery ? request.query : request.body) as object),
          ...(recordId && { id: recordId }),
        };
        return changeCase(services, writerOf(request), caseId, { op, payload } as Change);
      },
    });
  };
