import type { Company } from '../../domain/schemas/company';
import type { Database } from '../db/connection';
import { claimReceipt, type Writer } from '../db/receipts';
import type { Tables } from '../db/tables';

const COLUMNS = ['nameEn', 'nameZh', 'address', 'phone', 'logoKey'] as const;

export type Letterhead = Tables['company'];

export const readCompany = (db: Database): Promise<Company> =>
  db.selectFrom('company').select(COLUMNS).executeTakeFirstOrThrow();

export const readLetterhead = (db: Database): Promise<Letterhead> =>
  db.selectFrom('company').select(COLUMNS).select('logo').executeTakeFirstOrThrow();

export const changeCompany = (
  db: Database,
  writer: Writer,
  operation: string,
  change: Partial<Letterhead>,
): Promise<Company> =>
  db.transaction().execute(async trx => {
    if (await claimReceipt(trx, writer, operation)) {
      await trx.updateTable('company').set(change).execute();
    }
    return readCompany(trx);
  });
