import { z } from 'zod';
import { CASE_STATUSES } from './case';
import { id, optionalParameter, text } from './fields';
import { pageSchema } from './paging';

export const CASE_VIEWS = ['open', 'today', 'overdue', 'due_soon'] as const;
export type CaseView = (typeof CASE_VIEWS)[number];

/** A search stops counting closed cases here, and the app shows "1,000+". */
export const SEARCH_COUNT_LIMIT = 1000;

export const MAX_SEARCH_LENGTH = 300;

export const caseFilterSchema = z.object({
  status: optionalParameter(z.enum(CASE_STATUSES)),
  view: optionalParameter(z.enum(CASE_VIEWS)),
  q: optionalParameter(text(MAX_SEARCH_LENGTH)),
  assigneeId: optionalParameter(id),
});
export type CaseFilter = z.infer<typeof caseFilterSchema>;

export const caseListQuerySchema = z.object({
  ...caseFilterSchema.shape,
  ...pageSchema.shape,
  /** `last_closed` lists closed cases only, newest first. */
  sort: optionalParameter(z.enum(['list', 'last_closed'])),
  /** `false` spares the first page its counts. */
  counts: optionalParameter(z.stringbool()),
});
export type CaseListQuery = z.infer<typeof caseListQuerySchema>;
