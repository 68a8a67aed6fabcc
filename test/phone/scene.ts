import { onTestFinished } from 'vitest';
import { SECOND } from '../../domain/dates';
import { memoryBackend } from '../memoryServer/backends';
import { ok } from '../support/client';
import { caseIn, PASSWORD, readCase } from '../support/firm';
import { reading } from '../support/inputs';
import { controlTime } from '../support/time';
import { newNetwork } from './network';
import { newPhone } from './phone';

export const PHOTO = Buffer.from('a stained ceiling');

/** A technician, signed in and synced, with one case on the in-memory server. Time is controlled. */
export async function setScene(status = 'assigned', caseFields = {}) {
  const time = controlTime();
  const server = memoryBackend(time);
  const network = newNetwork(server, time);
  const clock = { error: 0, now: () => time.now() + clock.error, after: time.after };
  const phone = newPhone('https://firm.test', { http: network.adapter, clock });
  onTestFinished(() => {
    phone.kill();
    time.restore();
  });
  const roles = ['admin', 'technician', 'technician'];
  const [admin, tech, other] = await Promise.all(roles.map(role => server.hire(role)));
  const { id } = await caseIn(status, admin, tech, caseFields);

  /** Does something, and lets a second pass. */
  const thenSettle =
    act =>
    async (...inputs) => {
      const result = await time.until(act(...inputs));
      await time.pass(SECOND);
      return result;
    };

  const scene = {
    ...{ time, clock, server, network, phone, admin, tech, other, id },
    onServer: async (caseId = id) => readCase(await server.hire('admin'), caseId),
    actionsOnServer: async () => (await scene.onServer()).history.slice(2).map(line => line.action),
    settle: () => time.pass(SECOND),
    restart: thenSettle(phone.launch),
    signIn: thenSettle(person => phone.signIn(person.email, PASSWORD)),
    signOut: thenSettle(() => phone.runtime.account.signOut()),
    goOffline: () => phone.connected.set(false),
    reconnect: thenSettle(() => phone.connected.set(true)),
    save: thenSettle((op, payload = {}) => phone.save(id, op, payload).then(() => payload)),
    takePhoto: thenSettle(fields => phone.takePhoto(id, PHOTO, fields)),
    checkIn: thenSettle((location = { status: 'denied' }) =>
      phone.workspace.work.checkIn(phone.view(id), location),
    ),
    addCase: thenSettle((state, fields?) => caseIn(state, admin, tech, fields)),
    assignTo: thenSettle(person =>
      ok(admin.post(`/cases/${id}/assign`, { assigneeId: person.id })),
    ),
    editUser: thenSettle((person, edit) => ok(admin.patch(`/users/${person.id}`, edit))),
    sendAllAgain: thenSettle(() =>
      phone.workspace.work.sendAgain(phone.queue.notSent.map(entry => entry.id)),
    ),

    /** A check-in, a reading, and a photo linked to the reading. */
    async doThreeThings() {
      await scene.checkIn();
      const { id: itemId } = await scene.save('saveItem', reading());
      return { itemId, photoId: await scene.takePhoto({ itemId }) };
    },
  };
  await phone.launch();
  await scene.signIn(tech);
  network.requests.length = 0;
  return scene;
}

export const THREE_THINGS = ['checked_in', 'item_added', 'photo_added'];
export const opsOf = entries => entries.map(entry => entry.op);
