import { sql } from 'kysely';
import { formatCaseNo } from '../../domain/caseList';
import { openCase, type CaseOpening } from '../../domain/changes/openCase';
import { hongKongDate } from '../../domain/dates';
import type { Case } from '../../domain/schemas/case';
import type { NewCase } from '../../domain/schemas/caseInput';
import type { Database } from '../db/connection';
import { claimReceipt } from '../db/receipts';
import { amendCase } from './amendCase';
import { assignmentTo, replayOf, type CaseWork } from './caseWork';
import { saveNewCases } from './saveCase';

/** Raised inside the creating transaction, so numbers have neither gaps nor repeats. */
async function reserveNumbers(trx: Database, year: number, count: number) {
  const { last } = await trx
    .insertInto('case_counters')
    .values({ year, last: count })
    .onConflict(conflict =>
      conflict.column('year').doUpdateSet({ last: sql`case_counters.last + excluded.last` }),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return last - count + 1;
}

export async function openCases(work: CaseWork, openings: CaseOpening[]): Promise<Case[]> {
  const context = work.context();
  const year = Number(hongKongDate(context.now).slice(0, 4));
  const first = await reserveNumbers(work.trx, year, openings.length);
  const outcomes = openings.map((opening, index) =>
    openCase(opening, formatCaseNo(year, first + index), context),
  );
  await saveNewCases(work.trx, outcomes);
  for (const outcome of outcomes) work.audience.add(outcome.case.assigneeId);
  return outcomes.map(outcome => outcome.case);
}

/** A known id is an edit, so a form that was changed after a lost reply still makes one case. */
export async function createCase(work: CaseWork, input: NewCase): Promise<{ case?: Case }> {
  const { id, assigneeId, updatedAt = work.context().now, ...fields } = input;
  if (!(await claimReceipt(work.trx, work.writer, `create ${id}`))) return replayOf(work, id);

  await sql`select pg_advisory_xact_lock(hashtext(${id}))`.execute(work.trx);
  if (await work.trx.selectFrom('cases').select('id').where('id', '=', id).executeTakeFirst()) {
    const edit = { ...fields, updatedAt, assigneeId: assigneeId ?? undefined };
    return { case: await amendCase(work, id, edit) };
  }
  const assignment = assigneeId ? await assignmentTo(work, assigneeId) : undefined;
  const [created] = await openCases(work, [{ id, fields, assignment }]);
  return { case: created };
}
