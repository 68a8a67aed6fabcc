import { randomUUID } from 'node:crypto';
import { assertMayChange, mayRead } from '../../domain/access';
import { applyChange } from '../../domain/changes/applyChange';
import type { ChangeContext } from '../../domain/changes/effect';
import { toInstant } from '../../domain/dates';
import type { Case } from '../../domain/schemas/case';
import { subjectOf, type Change, type ChangeOp, type Payloads } from '../../domain/schemas/change';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { claimReceipt, type Writer } from '../db/receipts';
import type { Services } from '../services';
import { OFFICE } from '../sync/changeFeed';
import { holdUser } from '../users/accounts';
import { lockCase, type StoredCase } from './readCase';
import { saveChangedCase } from './saveCase';

/** One transaction that changes cases on behalf of one user. */
export interface CaseWork {
  trx: Database;
  writer: Writer;
  context(): ChangeContext;
  /** Who is told, once it commits, that something of theirs has changed. */
  audience: Set<string | null>;
}

export const contextOf = ({ now }: Services, { actor }: Writer): ChangeContext => ({
  actor,
  now: toInstant(now()),
  newId: randomUUID,
});

export const announce = ({ feed }: Services, audience: Iterable<string | null>) =>
  feed.announce([OFFICE, ...audience].filter(member => member !== null));

export async function workOnCases<Result>(
  services: Services,
  writer: Writer,
  body: (work: CaseWork) => Promise<Result>,
): Promise<Result> {
  const audience = new Set<string | null>();
  const context = () => contextOf(services, writer);
  const result = await services.db
    .transaction()
    .execute(trx => body({ trx, writer, context, audience }));
  announce(services, audience);
  return result;
}

type Standing = Pick<StoredCase, 'assigneeId' | 'pastAssigneeIds' | 'status'>;

export function assertAccess<Found extends Standing>(
  record: Found | undefined,
  op: ChangeOp,
  actor: Actor,
): asserts record is Found {
  const assignees = record ? [record.assigneeId, ...record.pastAssigneeIds] : [];
  assertMayChange(record, op, actor, assignees.includes(actor.id));
}

/** Locks the case, checks access, applies the rules and saves what they changed. */
export async function applyToCase(work: CaseWork, caseId: string, change: Change): Promise<Case> {
  const before = await lockCase(work.trx, caseId);
  assertAccess(before, change.op, work.writer.actor);
  const outcome = applyChange(before, change, work.context());
  if (outcome.case !== before) await saveChangedCase(work.trx, before, outcome);
  work.audience.add(before.assigneeId).add(outcome.case.assigneeId);
  return outcome.case;
}

/** A replay succeeds whatever has happened since, but shows the case only to those who may see it. */
export async function replayOf(work: CaseWork, caseId: string) {
  const record = await lockCase(work.trx, caseId);
  // The process that took the original may have died before it told anyone.
  work.audience.add(record?.assigneeId ?? null);
  const isVisible = record && mayRead(record, work.writer.actor);
  return { replayed: true as const, case: isVisible ? record : undefined };
}

export const operationOf = (caseId: string, change: Change) =>
  `${change.op} ${caseId} ${subjectOf(change) ?? ''}`;

export async function applyOnce(
  work: CaseWork,
  caseId: string,
  change: Change,
): Promise<{ case?: Case }> {
  const isNew = await claimReceipt(work.trx, work.writer, operationOf(caseId, change));
  return isNew ? { case: await applyToCase(work, caseId, change) } : replayOf(work, caseId);
}

export const assignmentTo = async (
  { trx }: CaseWork,
  assigneeId: string | null,
): Promise<Payloads['assign']> => ({
  assignee: assigneeId === null ? null : await holdUser(trx, assigneeId),
});
