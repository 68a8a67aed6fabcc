import { CHANGE_ROUTES } from '../../../domain/changeRoutes';
import type { CaseListQuery } from '../../../domain/schemas/caseFilter';
import type { NewCase } from '../../../domain/schemas/caseInput';
import type { ChangeOp } from '../../../domain/schemas/change';
import { caseListReplySchema, caseReplySchema } from '../../../domain/schemas/replies';
import type { Call } from '../exchange';
import type { HttpClient } from '../httpClient';

export const getCases = (http: HttpClient, params: Partial<CaseListQuery>, signal?: AbortSignal) =>
  http.request({ url: '/cases', params, signal }, caseListReplySchema);

export const postCase = (http: HttpClient, data: NewCase, key: string) =>
  http.request({ method: 'POST', url: '/cases', data, key }, caseReplySchema);

export function changeCall(caseId: string, op: ChangeOp, input: object, key: string): Call {
  const { method, path } = CHANGE_ROUTES[op];
  const url = path.replace(':id', caseId).replace(':recordId', 'id' in input ? `${input.id}` : '');
  return { method, url, key, [method === 'DELETE' ? 'params' : 'data']: input };
}
