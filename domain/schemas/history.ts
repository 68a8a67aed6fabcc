import { z } from 'zod';
import { itemContentSchema } from './item';

export const HISTORY_ACTIONS = [
  'created',
  'edited',
  'assigned',
  'reassigned',
  'checked_in',
  'item_added',
  'item_edited',
  'item_deleted',
  'photo_added',
  'photo_edited',
  'photo_deleted',
  'note_added',
  'no_access',
  'findings_edited',
  'signed_off',
  'superseded',
  'submitted',
  'returned',
  'reopened',
  'closed',
  'cancelled',
  'erased',
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

const historyDetailSchema = z
  .object({
    /** The check-in, item, photo, note or sign-off that the line is about. */
    subjectId: z.string(),
    /** A return comment or a reason for cancelling. */
    text: z.string(),
    assigneeName: z.string(),
    /** An item's filled-in fields, as saved and as they were before. */
    item: itemContentSchema.partial(),
    previousItem: itemContentSchema.partial(),
    /** Values that the change overwrote or, for `superseded`, that lost to a later edit. */
    overwritten: z.record(z.string(), z.unknown()),
    /** Arrived after the case was submitted. */
    late: z.boolean(),
  })
  .partial();
export type HistoryDetail = z.infer<typeof historyDetailSchema>;

export const historyEntrySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  /** Null for the server's operator. */
  actorId: z.string().nullable(),
  actorName: z.string(),
  action: z.enum(HISTORY_ACTIONS),
  at: z.string(),
  detail: historyDetailSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
