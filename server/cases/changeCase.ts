import { applyChange } from '../../domain/changes/applyChange';
import { Refusal } from '../../domain/errors';
import type { Case } from '../../domain/schemas/case';
import type { Change } from '../../domain/schemas/change';
import type { Writer } from '../db/receipts';
import type { Services } from '../services';
import { announce, applyOnce, contextOf, operationOf, workOnCases } from './caseWork';
import { holdCase, loadCase } from './readCase';
import { saveIfUncontested } from './saveCase';
import { inTurn } from './turns';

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
