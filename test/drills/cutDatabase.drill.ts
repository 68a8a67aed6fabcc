import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { withoutDatabase } from '../support/databaseOutage';
import { expectPollToWake, expectStoredAsAcknowledged } from './audit';
import { setUpRig } from './rig';
import { createWorkload } from './workload';

test('every database connection is cut 5 times while 50 technicians write', async ({
  annotate,
}) => {
  const rig = await setUpRig();
  const technicians = await rig.hireTechnicians(50);
  const workload = createWorkload(rig);

  await workload.during(technicians, async () => {
    for (let cut = 0; cut < 5; cut += 1) {
      await sleep(1500);
      await withoutDatabase(rig.settings.DATABASE_URL, async () => {
        expect((await rig.admin.get('/health')).status).toBe(503);
        await sleep(1500);
      });
    }
  });

  expect(Object.keys(workload.replies)).toEqual(['200', '503']);
  const [technician] = technicians;
  const waited = await expectPollToWake(rig.server.url, technician, () =>
    workload.openCaseFor(technician),
  );
  await expectStoredAsAcknowledged(rig, workload);
  await annotate(`${workload.summary()}; a poll then woke in ${waited} ms`);
});
