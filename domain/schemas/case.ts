import { z } from 'zod';
import { checkInSchema } from './checkIn';
import { historyEntrySchema } from './history';
import { itemSchema } from './item';
import { noteSchema } from './note';
import { photoSchema } from './photo';
import { signOffSchema } from './signOff';

/** In the order of the list's sections. */
export const CASE_STATUSES = [
  'draft',
  'assigned',
  'in_progress',
  'submitted',
  'returned',
  'closed',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

/** A case as a list shows it. */
export const caseSummarySchema = z.object({
  id: z.string(),
  caseNo: z.string(),
  reference: z.string(),
  siteAddress: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  description: z.string(),
  urgent: z.boolean(),
  dueDate: z.string(),
  nextVisitAt: z.string().nullable(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  assigneeActive: z.boolean().nullable(),
  status: z.enum(CASE_STATUSES),
  /** Set on a case that was closed by cancelling it. */
  cancelReason: z.string().nullable(),
  requiredItems: z.number(),
  progress: z.number(),
  rev: z.number(),
  updatedAt: z.string(),
  closedAt: z.string().nullable(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

/** Stands for a deleted item or photo, so that an older edit cannot bring it back. */
const tombstoneSchema = z.object({
  id: z.string(),
  kind: z.enum(['item', 'photo']),
  deletedAt: z.string(),
  /** What a later edit of the item restores. */
  recordedAt: z.string().nullable(),
  photoIds: z.array(z.string()),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const caseSchema = caseSummarySchema.extend({
  secondContactName: z.string(),
  secondContactPhone: z.string(),
  accessNote: z.string(),
  returnComment: z.string().nullable(),
  findings: z.string(),
  recommendations: z.string(),
  signOff: signOffSchema.nullable(),
  /** When each field was last edited, so that edits to different fields never conflict. */
  editedAt: z.record(z.string(), z.string()),
  tombstones: z.array(tombstoneSchema),
  createdBy: z.string(),
  createdAt: z.string(),
  checkIns: z.array(checkInSchema),
  items: z.array(itemSchema),
  photos: z.array(photoSchema),
  notes: z.array(noteSchema),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
});
export type Case = z.infer<typeof caseSchema>;
