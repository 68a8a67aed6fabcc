import { z } from 'zod';
import { SECOND } from '../dates';
import { caseSchema } from './case';
import { id } from './fields';
import { userSchema } from './user';

/** How long the server holds a poll when nothing changes. */
export const POLL_HOLD = 30 * SECOND;

/** A technician's phone keeps this many of their most recently closed cases. */
export const RECENT_CLOSED_CASES = 20;

export const CASES_PER_DOWNLOAD = 25;

export const syncStateSchema = z.object({
  /** Sent back as `since`: the server answers once the state differs. */
  token: z.string(),
  /** Changes when the database is restored, after which revisions may have gone back. */
  epoch: z.string(),
  serverTime: z.string(),
  user: userSchema,
  /** Every case that a technician's phone should hold. Empty for an administrator. */
  cases: z.array(z.object({ id: z.string(), rev: z.number() })),
  closedCount: z.number(),
  unread: z.number(),
  /** Changes whenever the user's alert list does. */
  alertsToken: z.string(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** Needs no session, because a restore may have taken the phone's with it. */
export const healthReplySchema = syncStateSchema.pick({ epoch: true });

export const caseDownloadSchema = z.object({ ids: z.array(id).max(CASES_PER_DOWNLOAD) });
export const caseDownloadReplySchema = z.object({ cases: z.array(caseSchema) });
