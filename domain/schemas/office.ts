import { z } from 'zod';
import { problem } from '../problems';
import { id } from './fields';
import { MAX_PAGE_SIZE } from './paging';

export const OVERVIEW_WEEKS = 8;
export const AGENDA_DAYS = 7;
export const AGENDA_ROWS_PER_DAY = 50;

export const bulkAssignmentSchema = z.object({
  ids: z
    .array(id)
    .min(1, problem('required'))
    .max(MAX_PAGE_SIZE, problem('tooMany', MAX_PAGE_SIZE)),
  assigneeId: id,
});
export type BulkAssignment = z.infer<typeof bulkAssignmentSchema>;

export const bulkAssignmentReplySchema = z.object({ assigned: z.number() });

const agendaRowSchema = z.object({
  caseId: z.string(),
  caseNo: z.string(),
  siteAddress: z.string(),
  assigneeName: z.string().nullable(),
  /** Null for a due date. */
  visitAt: z.string().nullable(),
});

export const overviewSchema = z.object({
  open: z.number(),
  overdue: z.number(),
  dueSoon: z.number(),
  toReview: z.number(),
  unassigned: z.number(),
  workload: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      active: z.boolean(),
      open: z.number(),
      overdue: z.number(),
    }),
  ),
  /** Days that have a visit or a due date, each with its first rows. */
  agenda: z.array(
    z.object({ date: z.string(), total: z.number(), rows: z.array(agendaRowSchema) }),
  ),
  /** By the Monday that starts each week, oldest first. */
  weeks: z.array(z.object({ start: z.string(), opened: z.number(), closed: z.number() })),
});
export type Overview = z.infer<typeof overviewSchema>;
