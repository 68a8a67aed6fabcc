import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openCase } from '../support/firm';
import { dayFromToday } from '../support/inputs';
import { expectPollToWake, expectStoredAsAcknowledged } from './audit';
import { setUpRig } from './rig';
import { createWorkload } from './workload';

test('100 technicians write through two processes while one is killed 20 times', async ({
  annotate,
}) => {
  const rig = await setUpRig();
  const technicians = await rig.hireTechnicians(100);
  let victim = await rig.startProcess();
  const workload = createWorkload(rig, [rig.server.url, victim.url]);

  await workload.during(technicians, async () => {
    for (const technician of technicians.slice(0, 20)) {
      // A process sweeps for reminders as it starts, so each of these is seen by many sweeps.
      const id = await workload.openCaseFor(technician, { dueDate: dayFromToday(-3) });
      for (const user of [technician, rig.admin]) {
        workload.acknowledged.push(`${id} alert overdue ${user.id}`);
      }
      await sleep(randomInt(200, 800));
      await victim.stop('SIGKILL');
      victim = await rig.startProcess({ PORT: victim.port });
    }
  });

  expect(Object.keys(workload.replies).sort()).toEqual(['200', 'cut', 'down']);
  await expectStoredAsAcknowledged(rig, workload);
  const [technician] = technicians;
  const waited = await expectPollToWake(victim.url, technician, () =>
    openCase(rig.admin, { assigneeId: technician.id }),
  );
  await annotate(`${workload.summary()}; the other process’s poll woke in ${waited} ms`);
});
