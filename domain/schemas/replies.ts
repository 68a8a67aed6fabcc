import { z } from 'zod';
import { alertSchema } from './alert';
import { CASE_STATUSES, caseSchema, caseSummarySchema } from './case';
import { staffMemberSchema, userSchema } from './user';

export const userReplySchema = z.object({ user: userSchema });
export const refreshReplySchema = z.object({ accessToken: z.string() });
export const signInReplySchema = refreshReplySchema.extend({
  refreshToken: z.string(),
  user: userSchema,
});

export const staffListReplySchema = z.object({ users: z.array(staffMemberSchema) });

/** Null on a replay: the server keeps no copy of a password that it has shown once. */
export const temporaryPasswordReplySchema = z.object({ temporaryPassword: z.string().nullable() });
export const newStaffReplySchema = temporaryPasswordReplySchema.extend({ user: userSchema });

export const caseReplySchema = z.object({ case: caseSchema });

/** A replay has no case once the caller has lost access to it. */
export const writeReplySchema = z.object({
  case: caseSchema.optional(),
  objectKey: z.string().optional(),
  replayed: z.literal(true).optional(),
});
export type WriteReply = z.infer<typeof writeReplySchema>;

export const caseListReplySchema = z.object({
  cases: z.array(caseSummarySchema),
  counts: z.record(z.enum(CASE_STATUSES), z.number()).optional(),
  /** How many of the matching open cases are overdue, and how many urgent. */
  flagged: z.object({ overdue: z.number(), urgent: z.number() }).optional(),
  nextCursor: z.string().nullable(),
});
export type CaseListReply = z.infer<typeof caseListReplySchema>;

export const unreadReplySchema = z.object({ unread: z.number() });
export const alertListReplySchema = unreadReplySchema.extend({
  notifications: z.array(alertSchema),
  nextCursor: z.string().nullable(),
});
export type AlertListReply = z.infer<typeof alertListReplySchema>;
