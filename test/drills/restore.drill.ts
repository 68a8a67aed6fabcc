import { readdir, readFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { newPhone } from '../phone/phone';
import { ok } from '../support/client';
import { openCase, PASSWORD, readCase } from '../support/firm';
import { note, reading } from '../support/inputs';
import { launch } from '../support/installation';
import { notAmong, storedFacts } from './audit';
import { openScratchDatabase, setUpRig } from './rig';
import { createWorkload, uniquePhoto } from './workload';

/** Runs the very script that the manual gives under this heading. */
async function followManual(heading, { folder, settings }, variables = {}) {
  const manual = await readFile('docs/operating.md', 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(manual.split(`### ${heading}\n`)[1]);
  const BACKUP = join(folder, 'backup');
  await mkdir(BACKUP, { recursive: true });
  const run = launch(folder, ['sh', '-c', script], { ...settings, BACKUP, ...variables });
  expect(await run.ended).toEqual({ code: 0, lines: [] });
  return BACKUP;
}

async function backUp(rig) {
  const folder = await followManual('Back up', rig);
  return join(
    folder,
    (await readdir(folder)).find(name => name.endsWith('.dump')),
  );
}

/** Puts a server with another database and another photo folder at the same address. */
async function restoreElsewhere(rig, DUMP) {
  await rig.server.stop('SIGKILL');
  const { url, db } = await openScratchDatabase();
  const elsewhere = { DATABASE_URL: url, MEDIA_DIR: join(rig.folder, 'restored') };
  await followManual('Restore', rig, { ...elsewhere, DUMP });
  await rig.startProcess({ ...elsewhere, PORT: rig.server.port });
  return { ...rig, db };
}

test('a backup taken while 50 technicians write restores whole', async ({ annotate }) => {
  const rig = await setUpRig();
  const technicians = await rig.hireTechnicians(50);
  const workload = createWorkload(rig);
  const { acknowledged } = workload;
  const [beforeBackup, dump] = await workload.during(technicians, async () => {
    await sleep(8000);
    return [[...acknowledged], await backUp(rig)];
  });
  const { epoch } = await ok(rig.admin.get('/sync'));

  const restored = await storedFacts(await restoreElsewhere(rig, dump));
  expect(notAmong(beforeBackup, restored)).toEqual([]);
  expect(notAmong(restored, acknowledged)).toEqual([]);
  expect(restored.length).toBeLessThan(acknowledged.length);
  expect((await ok(rig.admin.get('/sync'))).epoch).not.toBe(epoch);
  await workload.visit(technicians[0]);

  const count = kind => restored.filter(fact => fact.endsWith(kind)).length;
  await annotate(`${count('created')} cases and ${count('photo_added')} photos opened`);
});

test('a phone that is ahead of the restored server keeps its queue and offers its later work', async () => {
  const rig = await setUpRig();
  const [technician] = await rig.hireTechnicians(1);
  const phone = newPhone(rig.server.url);
  await phone.launch();
  onTestFinished(phone.shutDown);
  await phone.signIn(technician.email, PASSWORD);
  const allSent = () => expect.poll(() => phone.queue.entries).toEqual([]);
  async function assignCase() {
    const { id } = await openCase(rig.admin, { assigneeId: technician.id });
    await expect.poll(() => phone.view(id)).toBeDefined();
    return id;
  }

  const id = await assignCase();
  await phone.save(id, 'saveItem', reading({ readingValue: 1 }));
  await allSent();
  const dump = await backUp(rig);

  const newerId = await assignCase();
  const laterItem = reading({ readingValue: 2 });
  await phone.workspace.work.checkIn(phone.view(id), { status: 'denied' });
  await phone.save(id, 'saveItem', laterItem);
  const photo = uniquePhoto();
  await phone.takePhoto(id, photo, { itemId: laterItem.id });
  await phone.save(newerId, 'addNote', note());
  await ok(rig.admin.post(`/cases/${id}/notes`, note()));
  await allSent();
  await expect.poll(() => phone.view(id).notes).toHaveLength(1);
  phone.connected.set(false);
  await phone.save(id, 'saveItem', reading({ readingValue: 3 }));

  await restoreElsewhere(rig, dump);
  phone.connected.set(true);
  await allSent();
  await expect
    .poll(() => phone.queue.notSent.map(entry => `${entry.op} ${entry.caseId}`).sort())
    .toEqual([`addNote ${newerId}`, `addPhoto ${id}`, `checkIn ${id}`, `saveItem ${id}`]);
  const readingsOf = ({ items }) => items.map(item => item.readingValue).sort();
  await expect.poll(() => readingsOf(phone.view(id))).toEqual([1, 3]);

  await phone.launch();
  const returnable = phone.queue.notSent.filter(entry => entry.caseId === id);
  phone.workspace.work.sendAgain(returnable.map(entry => entry.id));
  await allSent();
  const stored = await readCase(rig.admin, id);
  expect([readingsOf(stored), stored.checkIns.length]).toEqual([[1, 2, 3], 1]);
  expect(await ok(rig.admin.get(`/photos/${stored.photos[0].objectKey}`))).toEqual(photo);
  expect(stored.photos).toMatchObject([{ itemId: laterItem.id }]);
});
