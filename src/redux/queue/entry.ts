import { z } from 'zod';
import { MINUTE, SECOND } from '../../../domain/dates';
import { siteChangeSchema } from '../../../domain/schemas/change';

const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const STEADY_RETRY_DELAY = 10 * MINUTE;
const ATTEMPTS_UNTIL_FAILED = 5;

const envelopeSchema = z.object({
  /** Also the idempotency key. */
  id: z.string(),
  caseId: z.string(),
  caseNo: z.string(),
  queuedAt: z.string(),
  attempts: z.number(),
  lastError: z.string().nullable(),
  errorCode: z.string().nullable(),
  /** The server said no, so the entry waits for Retry or Discard. */
  refused: z.boolean(),
});

/** A stored format: entries written by any released version must keep parsing. */
export const entrySchema = z.intersection(envelopeSchema, siteChangeSchema);
export type QueueEntry = z.infer<typeof entrySchema>;

export const UNTRIED = { attempts: 0, lastError: null, errorCode: null, refused: false };

/** The `errorCode` of work that a restored server no longer has. */
export const LOST_IN_RESTORE = 'restored';

export const retryDelayAfter = (attempts: number): number =>
  RETRY_DELAYS[attempts - 1] ?? STEADY_RETRY_DELAY;

/** Only a label: an entry that could not reach the server goes on trying. */
export const hasFailed = (entry: QueueEntry): boolean =>
  entry.refused || entry.attempts >= ATTEMPTS_UNTIL_FAILED;
