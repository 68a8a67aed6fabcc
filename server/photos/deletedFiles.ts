import { sql, type RawBuilder } from 'kysely';
import { DAY, toInstant } from '../../domain/dates';
import type { Database } from '../db/connection';
import type { Services } from '../services';
import { thumbnailKeyOf } from './photoStore';

/** The statement that starts a file's wait for removal. Nothing else leads to a removal. */
export const recordDeletion = (
  objectKey: string,
  at: string,
  onlyIf = sql`true`,
): RawBuilder<unknown> =>
  sql`insert into deleted_files select ${objectKey}, ${at} where ${onlyIf}
    on conflict ("objectKey") do update set "deletedAt" = excluded."deletedAt"`;

const photoUsing = (db: Database, objectKey: string) =>
  db.selectFrom('photos').select('id').where('objectKey', '=', objectKey).executeTakeFirst();

/** For a file that was stored and then refused. Otherwise not even an erasure would find it. */
export async function discardUpload({ db, now }: Services, objectKey: string): Promise<void> {
  if (await photoUsing(db, objectKey)) return;
  await recordDeletion(objectKey, toInstant(now())).execute(db);
}

/** Call before storing a file. It waits for a removal of that key which is under way. */
export async function postponeRemoval({ db, now }: Services, objectKey: string): Promise<void> {
  await db
    .updateTable('deleted_files')
    .set({ deletedAt: toInstant(now()) })
    .where('objectKey', '=', objectKey)
    .execute();
}

/** The row is locked while the files go, and it stays if they do not. */
const removeOne = ({ db, photoStore }: Services, deletedBefore: string) =>
  db.transaction().execute(async trx => {
    const { rows } = await sql<{ objectKey: string }>`
      delete from deleted_files where "objectKey" = (
        select "objectKey" from deleted_files where "deletedAt" < ${deletedBefore}
        order by "deletedAt" limit 1 for update skip locked)
      returning "objectKey"`.execute(trx);
    const key = rows[0]?.objectKey;
    if (key && !(await photoUsing(trx, key))) {
      await Promise.all([photoStore.remove(key), photoStore.remove(thumbnailKeyOf(key))]);
    }
    return key !== undefined;
  });

/** The delay keeps a photo for as long as any backup of the database can still name it. */
export async function removeDeletedFiles(
  services: Services,
  delayInDays: number,
  stopping?: AbortSignal,
): Promise<void> {
  const deletedBefore = toInstant(services.now() - delayInDays * DAY);
  while (!stopping?.aborted) {
    if (!(await removeOne(services, deletedBefore))) return;
  }
}
