import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rename } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchBucket, hasS3Store, NO_S3_STORE } from '../support/bucket';
import { expectStoredAsAcknowledged } from './audit';
import { setUpRig } from './rig';
import { createWorkload } from './workload';

const PHONES = 25;

/** The phones keep retrying one photo each, from before `repair` until after it. */
async function uploadAcross(rig, fail, repair) {
  const workload = createWorkload(rig);
  const technicians = await rig.hireTechnicians(PHONES);
  const ids = await Promise.all(technicians.map(technician => workload.visit(technician)));
  const recorded = () => rig.db.selectFrom('photos').select('id').orderBy('id').execute();
  const before = await recorded();

  await fail();
  const uploads = Promise.all(ids.map((id, index) => workload.addPhoto(id, technicians[index])));
  await expect.poll(() => workload.replies[503] ?? 0).toBeGreaterThanOrEqual(4 * PHONES);
  expect(await recorded()).toEqual(before);
  await workload.openCaseFor(technicians[0]);

  await repair();
  await uploads;
  expect(Object.keys(workload.replies)).toEqual(['200', '503']);
  await expectStoredAsAcknowledged(rig, workload);
  return workload.summary();
}

async function relayTo(endpoint) {
  const { hostname, port } = new URL(endpoint);
  const sockets = new Set();
  const relay = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(port || 80, hostname), socket, () => sockets.delete(socket));
  });
  const open = (at = 0) => once(relay.listen(at, '127.0.0.1'), 'listening');
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  await open();
  onTestFinished(cut);
  const relayPort = relay.address().port;
  return { url: `http://127.0.0.1:${relayPort}`, cut, reopen: () => open(relayPort) };
}

test('the photo folder is full', async ({ annotate }) => {
  const rig = await setUpRig();
  // A write then fails part of the way through, as on a full disk. Filling one would need root.
  const limitFilesTo = bytes => () =>
    execFileSync('prlimit', [`--pid=${rig.server.pid}`, `--fsize=${bytes}:`]);
  await annotate(await uploadAcross(rig, limitFilesTo(4096), limitFilesTo('unlimited')));
  expect(await readdir(join(rig.settings.MEDIA_DIR, 'incoming'))).toEqual([]);
});

test('the photo folder is gone', async ({ annotate }) => {
  const rig = await setUpRig();
  const [here, away] = [rig.settings.MEDIA_DIR, join(rig.folder, 'away')];
  await annotate(
    await uploadAcross(
      rig,
      () => rename(here, away),
      () => rename(away, here),
    ),
  );
});

test('the bucket is unreachable', async ({ annotate, skip }) => {
  skip(!hasS3Store, NO_S3_STORE);
  const bucket = await createScratchBucket();
  onTestFinished(bucket.drop);
  const relay = await relayTo(bucket.settings.S3_ENDPOINT);
  const rig = await setUpRig({ ...bucket.settings, S3_ENDPOINT: relay.url });
  await annotate(await uploadAcross(rig, relay.cut, relay.reopen));
});
