import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../../domain/dates';
import { cleanUp } from '../../server/chores';
import { thumbnailKeyOf } from '../../server/photos/photoStore';
import { ok } from '../support/client';
import { caseIn } from '../support/firm';
import { photoForm, photoMeta, reading, stamp } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm({ PHOTO_REMOVAL_DAYS: '2' });

const servicesIn = days => ({ ...firm.server.services, now: () => Date.now() + days * DAY });
const cleanUpIn = days => cleanUp(servicesIn(days), firm.server.settings);

describe('photo files', () => {
  let path;
  beforeEach(async () => {
    path = `/cases/${(await caseIn('assigned', firm.admin, firm.tech)).id}`;
    // Whatever a test deletes is three days old by the time that it cleans up.
    firm.server.setTime(Date.now() - 3 * DAY);
  });

  const upload = async meta => firm.tech.post(`${path}/photos`, await photoForm(meta));
  const files = async () =>
    (await readdir(firm.server.settings.MEDIA_DIR, { recursive: true, withFileTypes: true }))
      .flatMap(entry => (entry.isFile() ? entry.name : []))
      .sort();

  test('a deleted photo’s files go after the delay, and a file that no record names stays', async () => {
    await firm.server.services.photoStore.put({
      '00unknown.jpg': Buffer.from('from before a restore'),
    });
    await ok(upload(photoMeta()));
    const others = await files();
    const meta = photoMeta();
    const { objectKey } = await ok(upload(meta));
    await ok(firm.tech.delete(`${path}/photos/${meta.id}?updatedAt=${stamp()}`));

    await cleanUpIn(-1.5);
    expect(await files()).toEqual([...others, objectKey, thumbnailKeyOf(objectKey)].sort());
    await cleanUpIn(0);
    expect(await files()).toEqual(others);

    await ok(upload(meta));
    await cleanUpIn(0);
    expect(await files()).toEqual(others);
  });

  test('a refused upload’s files go, unless it was accepted later', async () => {
    const before = await files();
    const item = reading();
    const [retried, abandoned] = [1, 2].map(() => photoMeta({ itemId: item.id }));
    expect([(await upload(retried)).status, (await upload(abandoned)).status]).toEqual([400, 400]);
    await ok(firm.tech.post(`${path}/items`, item));
    const { objectKey } = await ok(upload(retried));

    await cleanUpIn(0);
    expect(await files()).toEqual([...before, objectKey, thumbnailKeyOf(objectKey)].sort());
  });

  test('an upload that meets the removal of its own key keeps its file', async () => {
    const { db, photoStore } = firm.server.services;
    const item = reading();
    const meta = photoMeta({ itemId: item.id });
    await upload(meta);
    await ok(firm.tech.post(`${path}/items`, item));

    const blocked = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    let retry;
    async function remove(key) {
      retry ??= upload(meta);
      await expect
        .poll(async () => (await blocked.execute(db)).rows, { timeout: 30_000 })
        .toHaveLength(1);
      await photoStore.remove(key);
    }
    await cleanUp(
      { ...servicesIn(0), photoStore: { ...photoStore, remove } },
      firm.server.settings,
    );
    expect((await firm.tech.get(`/photos/${(await ok(retry)).objectKey}`)).status).toBe(200);
  });

  test('half a file left by a crash goes, and one being written stays', async () => {
    const incoming = join(firm.server.settings.MEDIA_DIR, 'incoming');
    for (const name of ['old.part', 'new.part']) await writeFile(join(incoming, name), 'half');
    await utimes(join(incoming, 'old.part'), 1, 1);
    await cleanUpIn(0);
    expect(await readdir(incoming)).toEqual(['new.part']);
  });
});

test('old tokens, sessions and sign-in failures go, and a phone is still told why it is out', async () => {
  const { admin, tech, other, nobody, server } = firm;
  const tablesWithRows = async () => {
    const tables = ['access_tokens', 'sign_in_failures', 'sessions'];
    const rows = await Promise.all(
      tables.map(table => server.services.db.selectFrom(table).selectAll().execute()),
    );
    return tables.filter((_table, index) => rows[index].length > 0);
  };
  await nobody.post('/auth/login', { email: tech.email, password: 'wrong' });
  await ok(admin.patch(`/users/${other.id}`, { active: false }));

  await cleanUpIn(0);
  expect(await tablesWithRows()).toHaveLength(3);
  await cleanUpIn(89);
  expect(await tablesWithRows()).toEqual(['sessions']);
  const refresh = ({ refreshToken }) => nobody.post('/auth/refresh', { refreshToken });
  expect([(await refresh(tech)).status, (await refresh(other)).status]).toEqual([200, 403]);
  await cleanUpIn(92);
  expect(await tablesWithRows()).toEqual([]);
});
