import { z } from 'zod';
import { problem } from '../problems';
import { fraction, id, instant, requiredText, text } from './fields';

const MAX_SIGNATURE_POINTS = 3000;

/** Width over height of the box that a signature is drawn in, on screen and on paper. */
export const SIGNATURE_ASPECT = 2;

/** Each stroke is a list of `[x, y]` fractions of the signature box. */
const strokes = z.array(z.array(z.tuple([fraction, fraction])).min(1));
export type Strokes = z.infer<typeof strokes>;

export const signOffSchema = z.object({
  id: z.string(),
  name: z.string(),
  strokes,
  signedAt: z.string(),
  recordDigest: z.string(),
});

export const signOffInputSchema = z.object({
  id,
  name: requiredText(80),
  strokes: strokes
    .min(1, problem('required'))
    .refine(
      drawn => drawn.flat().length <= MAX_SIGNATURE_POINTS,
      problem('tooMany', MAX_SIGNATURE_POINTS),
    ),
  signedAt: instant,
  /** The digest of the record that the occupant saw. Without it, the server's record counts. */
  recordDigest: text(64).optional(),
});
