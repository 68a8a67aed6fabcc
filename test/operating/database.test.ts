import { sql } from 'kysely';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createScratchDatabase, onServer } from '../../dev/postgres';
import { connect } from '../../server/db/connection';
import { migrate } from '../../server/db/migrate';
import { MIGRATIONS } from '../../server/db/migrations';
import { Outage } from '../../server/outage';
import { ok } from '../support/client';
import { withoutDatabase } from '../support/databaseOutage';
import { newCase, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

describe('on a new database', () => {
  let scratch;
  let db;
  beforeEach(async () => {
    scratch = await createScratchDatabase();
    await onServer(client =>
      client.query(`alter database ${scratch.name} set synchronous_commit = off`),
    );
    db = await connect(scratch.url);
  });
  afterEach(async () => {
    await db.destroy();
    await scratch.drop();
  });

  const rowsOf = async statement => (await statement.execute(db)).rows;

  test('processes that start together migrate once, and an older one is then refused', async () => {
    await Promise.all([1, 2, 3, 4].map(() => migrate(db)));
    const applied = await rowsOf(sql`select name from kysely_migration order by name`);
    expect(applied.map(row => row.name)).toEqual(Object.keys(MIGRATIONS));

    await rowsOf(sql`insert into kysely_migration values ('999_later', iso(now()))`);
    await expect(migrate(db)).rejects.toThrow(/^The database is newer .* 999_later/);
  });

  test('a commit waits for the disk, although the database is set not to', async () => {
    expect(await rowsOf(sql`show synchronous_commit`)).toEqual([{ synchronous_commit: 'on' }]);
  });

  test('a cut connection is an outage and is not used again, and a wrong statement is neither', async () => {
    const cut = sql`select pg_terminate_backend(pg_backend_pid())`;
    await expect(rowsOf(cut)).rejects.toThrow(Outage);
    await expect(rowsOf(sql`select 1 / 0`)).rejects.toThrow(pg.DatabaseError);
    await expect(db.transaction().execute(trx => cut.execute(trx))).rejects.toThrow(Outage);
    expect(await rowsOf(sql`select 1 as one`)).toEqual([{ one: 1 }]);
  });
});

describe('while the database is away', () => {
  const firm = useFirm();

  test('requests get 503, and afterwards a retry lands and wakes a poll', async () => {
    const { admin, tech, nobody, server } = firm;
    server.app.log.level = 'silent';
    const { token } = await ok(tech.get('/sync'));
    const write = ['/cases', newCase({ assigneeId: tech.id }), withKey()];
    const replies = await withoutDatabase(server.settings.DATABASE_URL, () =>
      Promise.all([
        nobody.get('/health'),
        nobody.post('/auth/refresh', { refreshToken: tech.refreshToken }),
        admin.post(...write),
      ]),
    );
    expect(replies).toMatchObject(Array(3).fill({ status: 503, body: { code: 'unavailable' } }));

    const poll = tech.get(`/sync?since=${token}`);
    await ok(admin.post(...write));
    expect((await ok(poll)).cases).toHaveLength(1);
  });
});
