import { randomUUID } from 'node:crypto';
import { assertMayChange, mayRead } from '../../domain/access';
import { applyChange } from '../../domain/changes/applyChange';
import type { ChangeContext } from '../../domain/changes/effect';
import { toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import type { Case } from '../../domain/schemas/case';
import { subjectOf, type Change, type ChangeOp, type Payloads } from '../../domain/schemas/change';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { claimReceipt, type Writer } from '../db/receipts';
import type { Services } from '../services';
import { OFFICE } from '../sync/changeFeed';
import { holdUser } from '../users/accounts';
import { holdCase, loadCase, lockCase, type StoredCase } from './readCase';
import { saveChangedCase, saveIfUncontested } from './saveCase';
import { inTurn } from './turns';

/** One transaction that changes cases on behalf of one user. */
export interface CaseWork {
  trx: Database;
  writer: Writer;
  context(): ChangeContext;
  /** Who is told, once it commits, that something of theirs has changed. */
  audience: Set<string | null>;
}

const contextOf = ({ now }: Services, { actor }: Writer): ChangeContext => ({
  actor,
  now: toInstant(now()),
  newId: randomUUID,
});

const announce = ({ feed }: Services, audience: Iterable<string | null>) =>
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

const operationOf = (caseId: string, change: Change) =>
  `${change.op} ${caseId} ${subjectOf(change) ?? ''}`;

export async function applyOnce(
  work: CaseWork,
  caseId: string,
  change: Change,
): Promise<{ case?: Case }> {
  const isNew = await claimReceipt(work.trx, work.writer, operationOf(caseId, change));
  return isNew ? { case: await applyToCase(work, caseId, change) } : replayOf(work, caseId);
}

/** Two round trips in place of six. It gives up on anything but a new change that meets no other. */
async function tryWithoutLock(services: Services, writer: Writer, caseId: string, change: Change) {
  const before = await loadCase(services.db, caseId);
  if (!before) return undefined;
  try {
    const outcome = applyChange(before, change, contextOf(services, writer));
    const receipt = { writer, operation: operationOf(caseId, change) };
    if (outcome.case === before) return undefined;
    if (!(await saveIfUncontested(services.db, before, outcome, receipt))) return undefined;
    announce(services, [before.assigneeId, outcome.case.assigneeId]);
    return outcome.case;
  } catch (error) {
    // What the rules refuse may be a replay, which must succeed.
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export async function changeCase(
  services: Services,
  writer: Writer,
  caseId: string,
  change: Change,
): Promise<{ case?: Case }> {
  const changed = await inTurn(caseId, () => tryWithoutLock(services, writer, caseId, change));
  if (changed) return { case: changed };
  return workOnCases(services, writer, async work => {
    // The case before the receipt, as `saveIfUncontested` takes them, or a resend could deadlock.
    await holdCase(work.trx, caseId);
    return applyOnce(work, caseId, change);
  });
}

export const assignmentTo = async (
  { trx }: CaseWork,
  assigneeId: string | null,
): Promise<Payloads['assign']> => ({
  assignee: assigneeId === null ? null : await holdUser(trx, assigneeId),
});
