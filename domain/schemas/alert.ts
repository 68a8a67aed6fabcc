import { z } from 'zod';
import { id } from './fields';

export const ALERT_KINDS = [
  'assigned',
  'due_soon',
  'overdue',
  'returned',
  'submitted',
  'no_access',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** A row of `/notifications`. */
export const alertSchema = z.object({
  id: z.string(),
  userId: z.string(),
  caseId: z.string(),
  caseNo: z.string(),
  siteAddress: z.string(),
  kind: z.enum(ALERT_KINDS),
  /** The due date that a due-soon or overdue alert is about. */
  dueDate: z.string().nullable(),
  sentAt: z.string(),
  read: z.boolean(),
});
export type CaseAlert = z.infer<typeof alertSchema>;

export const markReadSchema = z.union([
  z.object({ all: z.literal(true) }),
  z.object({ ids: z.array(id).max(1000) }),
]);
export type MarkRead = z.infer<typeof markReadSchema>;
