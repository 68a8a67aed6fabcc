import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { clientFor, ok } from '../support/client';
import { photoForm, photoMeta } from '../support/inputs';
import { beginRequest } from '../support/partialRequest';
import { expectStoredAsAcknowledged } from './audit';
import { setUpRig } from './rig';
import { createWorkload, uniquePhoto } from './workload';

test('1,000 clients hang up in a list, an upload, a report or a poll', async ({ annotate }) => {
  const rig = await setUpRig();
  const { settings, db } = rig;
  // A process of its own, to which the set-up and the audit keep no connection alive.
  const server = await rig.startProcess();
  const openFiles = async () => (await readdir(`/proc/${server.pid}/fd`)).length;
  const openAtStart = await openFiles();

  const [technician] = await rig.hireTechnicians(1);
  const workload = createWorkload(rig);
  const [id] = await Promise.all(Array.from({ length: 20 }, () => workload.visit(technician)));
  const report = `/cases/${id}/report.pdf`;
  const requests = [
    ['/cases?limit=200'],
    [`/cases/${id}/photos`, await photoForm(photoMeta(), uniquePhoto())],
    [report],
    [`/sync?since=${(await ok(technician.get('/sync'))).token}`],
  ];

  async function hangUpIn([path, form], triesLeft = 50) {
    const { outgoing, body, reply } = await beginRequest(
      server.url + path,
      technician.accessToken,
      form,
    );
    if (form) outgoing.write(body.subarray(0, randomInt(body.length)));
    await Promise.race([sleep(randomInt(2) * randomInt(500)), once(outgoing, 'response')]);
    outgoing.destroy();
    if ((await reply).error) return;
    // The whole reply came first, so that was no hang-up.
    expect(triesLeft).toBeGreaterThan(0);
    await hangUpIn([path, form], triesLeft - 1);
  }
  await pLimit(50).map(Array(250).fill(requests).flat(), request => hangUpIn(request));

  await expectStoredAsAcknowledged(rig, workload);
  // Idle pooled connections close after 10 s, so what is still open then has leaked.
  await expect.poll(openFiles).toBeLessThanOrEqual(openAtStart);
  const busy = sql`select state, query from pg_stat_activity
    where datname = current_database() and application_name = 'tidemark'
      and state <> 'idle' and pid <> pg_backend_pid()`;
  await expect.poll(async () => (await busy.execute(db)).rows).toEqual([]);
  expect(await readdir(join(settings.MEDIA_DIR, 'incoming'))).toEqual([]);
  expect(await readdir(settings.TMPDIR)).toEqual([]);

  await annotate(
    `${openAtStart} open files and sockets at the start, ${await openFiles()} at the end`,
  );
  const patient = clientFor(server.url, technician.accessToken);
  expect(String(await ok(patient.get(report)))).toMatch(/^%PDF/);
  const { code, lines } = await server.stop();
  expect([code, lines.filter(line => !line.startsWith('{"level":30'))]).toEqual([0, []]);
});
