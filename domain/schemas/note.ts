import { z } from 'zod';
import { problem } from '../problems';
import { id, instant, text } from './fields';

const kind = z.enum(['note', 'no_access']);

export const noteSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  kind,
  text: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type CaseNote = z.infer<typeof noteSchema>;

export const noteInputSchema = z
  .object({ id, kind: kind.default('note'), text: text(2000).default(''), updatedAt: instant })
  .refine(note => note.kind === 'no_access' || note.text !== '', {
    path: ['text'],
    message: problem('required'),
  });
