import { expect, test } from 'vitest';
import { openCase, PASSWORD, readCase } from '../support/firm';
import { inspectionDate, picture, seepageLocation } from '../support/inputs';
import { useFirm } from '../support/useFirm';
import { newPhone } from './phone';

const firm = useFirm();
const eventually = read => expect.poll(read, { timeout: 30_000 });

test('a whole visit made offline survives a restart and reaches the real server', async () => {
  const { id } = await openCase(firm.admin, { assigneeId: firm.tech.id });
  const phone = newPhone(firm.server.url);
  await phone.launch();
  await phone.signIn(firm.tech.email, PASSWORD);
  await eventually(() => phone.push.shown).toMatchObject([{ title: 'New case', caseId: id }]);

  phone.connected.set(false);
  await phone.workspace.work.checkIn(phone.view(id), { status: 'denied' });
  await phone.takePhoto(id, await picture().jpeg().toBuffer());
  await phone.save(id, 'saveItem', inspectionDate());
  await phone.save(id, 'saveItem', seepageLocation());
  await phone.save(id, 'submit', {});
  await phone.launch();
  expect(phone.view(id)).toMatchObject({ status: 'submitted', progress: 67 });

  phone.connected.set(true);
  await eventually(() => phone.queue.entries).toEqual([]);
  const stored = await readCase(firm.admin, id);
  expect(stored).toMatchObject({ status: 'submitted', photos: [{ uploadState: 'done' }] });
  expect(phone.view(id)).toEqual(stored);
  await phone.shutDown();
});
