import { z } from 'zod';
import { findingsSchema, type CaseEdit } from './caseInput';
import { checkInInputSchema } from './checkIn';
import { id, instant } from './fields';
import { itemInputSchema } from './item';
import { noteInputSchema } from './note';
import { photoEditSchema, photoFileSchema, photoMetaSchema } from './photo';
import { signOffInputSchema } from './signOff';
import type { User } from './user';

const deletion = z.object({ id, updatedAt: instant });

const change = <Op extends string, Payload extends z.ZodType>(op: Op, payload: Payload) =>
  z.object({ op: z.literal(op), payload });

/** Changes that can wait in a phone's queue. This is a stored format. */
export const siteChangeSchema = z.discriminatedUnion('op', [
  change('checkIn', checkInInputSchema),
  change('saveItem', itemInputSchema),
  change('deleteItem', deletion),
  change('addPhoto', photoMetaSchema.extend({ file: photoFileSchema })),
  change('editPhoto', photoEditSchema.extend({ id })),
  change('deletePhoto', deletion),
  change('addNote', noteInputSchema),
  change('saveFindings', findingsSchema),
  change('signOff', signOffInputSchema),
  change('submit', z.object({})),
]);
export type SiteChange = z.infer<typeof siteChangeSchema>;

export type Assignee = Pick<User, 'id' | 'name' | 'role' | 'active'>;

export type OfficeChange =
  | { op: 'edit'; payload: CaseEdit }
  // The assignee is null when asked to un-assign, and undefined when there is no such user.
  | { op: 'assign'; payload: { assignee: Assignee | null | undefined; updatedAt?: string } }
  | { op: 'return'; payload: { comment: string } }
  | { op: 'close'; payload: { rev: number } }
  | { op: 'cancel'; payload: { reason: string } };

export type Change = SiteChange | OfficeChange;
export type ChangeOp = Change['op'];
export type Payloads = { [Each in Change as Each['op']]: Each['payload'] };

/** The id of the record that a change adds, edits or deletes. */
export const subjectOf = ({ payload }: Change): string | undefined =>
  'id' in payload ? payload.id : undefined;
