import { hash } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { SECOND } from '../../domain/dates';
import { ok } from '../support/client';
import { openCase, readCase } from '../support/firm';
import { photoForm, photoMeta } from '../support/inputs';
import { beginRequest } from '../support/partialRequest';
import { expectStoredAsAcknowledged } from './audit';
import { setUpRig } from './rig';
import { createWorkload, uniquePhoto } from './workload';

const SLOW_BYTES_PER_SECOND = 256_000 / 8;

async function secondsFor(work) {
  const start = performance.now();
  await work();
  return Math.round((performance.now() - start) / SECOND);
}

test('25 phones behind one address each drain 150 photos', async ({ annotate }) => {
  const rig = await setUpRig();
  const workload = createWorkload(rig);
  async function drain(technician) {
    for (let visit = 0; visit < 3; visit += 1) {
      const id = await workload.openCaseFor(technician);
      for (let photo = 0; photo < 50; photo += 1) {
        await workload.addPhoto(id, technician);
        await ok(technician.get('/sync'));
      }
    }
  }
  const technicians = await rig.hireTechnicians(25);
  const seconds = await secondsFor(() => Promise.all(technicians.map(drain)));
  expect(Object.keys(workload.replies)).toEqual(['200']);
  await expectStoredAsAcknowledged(rig, workload);
  await annotate(`${workload.summary()}; ${seconds} s`);
});

test('slow honest clients are served, and stalled ones are cut off', async ({ annotate }) => {
  const { server, admin, hireTechnicians } = await setUpRig();
  const [technician, idle] = await hireTechnicians(2);
  const { id } = await openCase(admin, { assigneeId: technician.id });
  const photo = uniquePhoto(800_000 - uniquePhoto().length);
  const beginUpload = async () =>
    beginRequest(
      `${server.url}/cases/${id}/photos`,
      technician.accessToken,
      await photoForm(photoMeta(), photo),
    );

  const clients = {
    async '800 kB at 256 kbit/s arrived'() {
      const { outgoing, body, reply } = await beginUpload();
      for (let sent = 0; sent < body.length; sent += SLOW_BYTES_PER_SECOND) {
        await sleep(SECOND);
        outgoing.write(body.subarray(sent, sent + SLOW_BYTES_PER_SECOND));
      }
      expect((await reply).status).toBe(200);
    },
    async 'a quiet poll was answered'() {
      const { token } = await ok(idle.get('/sync'));
      expect(await ok(idle.get(`/sync?since=${token}`))).toMatchObject({ token });
    },
    async 'unfinished headers were cut off'() {
      const socket = connect(server.port, '127.0.0.1');
      socket.write('GET /health HTTP/1.1\r\nhost: ');
      expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 408/);
    },
    async 'a stalled upload was cut off'() {
      const { outgoing, body, reply } = await beginUpload();
      outgoing.write(body.subarray(0, body.length / 2));
      expect(await reply).toMatchObject({ error: { code: 'ECONNRESET' } });
    },
  };
  const results = await Promise.all(
    Object.entries(clients).map(async ([what, run]) => `${what} after ${await secondsFor(run)} s`),
  );
  expect((await readCase(admin, id)).photos).toMatchObject([{ sha256: hash('sha256', photo) }]);
  await annotate(results.join('; '));
});
