import { sql } from 'kysely';
import { hongKongDate, midnightOf, toInstant } from '../../domain/dates';
import { IS_CLOSED } from '../cases/filters';
import { lockCase } from '../cases/readCase';
import { saveChangedCase } from '../cases/saveCase';
import type { Database } from '../db/connection';
import { erasedCase } from './erasedCase';

interface OldCase {
  id: string;
  caseNo: string;
  closedAt: string;
  photos: number;
}

async function findOldCases(db: Database, closedBefore: string) {
  const { rows } = await sql<OldCase>`
    select id, "caseNo", "closedAt", (select count(*) from photos where "caseId" = cases.id) as photos
    from cases
    where ${IS_CLOSED} and "closedAt" < ${midnightOf(closedBefore)}
      and not exists (select from history where "caseId" = cases.id and action = 'erased')
    order by "closedAt", serial`.execute(db);
  return rows;
}

const eraseOne = (db: Database, id: string) =>
  db.transaction().execute(async trx => {
    const before = await lockCase(trx, id);
    if (!before || before.history.some(line => line.action === 'erased')) return;
    const after = erasedCase(before, toInstant(Date.now()));
    await saveChangedCase(trx, before, { case: after, alerts: [] });
    // From the hash of an imported row and the fields that stay, a phone number could be guessed.
    await trx.deleteFrom('imported_rows').where('caseId', '=', id).execute();
  });

const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Yields the lines to print. Each case is its own transaction, so a run cut short can be repeated. */
export async function* eraseOldCases(
  db: Database,
  closedBefore: string,
  isConfirmed: boolean,
): AsyncGenerator<string> {
  const cases = await findOldCases(db, closedBefore);
  for (const { id, caseNo, closedAt, photos } of cases) {
    if (isConfirmed) await eraseOne(db, id);
    yield `${caseNo}  closed ${hongKongDate(closedAt)}  ${countOf(photos, 'photo')}`;
  }
  const photos = cases.reduce((sum, record) => sum + record.photos, 0);
  const extent =
    `contacts, notes, coordinates, signatures and ${countOf(photos, 'photo')} ` +
    `from ${countOf(cases.length, 'case')} closed before ${closedBefore}`;
  yield isConfirmed
    ? `Erased ${extent}. The server removes the files after PHOTO_REMOVAL_DAYS.`
    : `Would erase ${extent}. Nothing has changed: add --confirm to erase them for good.`;
}
