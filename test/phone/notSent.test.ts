import { describe, expect, test } from 'vitest';
import { MINUTE, toInstant } from '../../domain/dates';
import { digestOfRecord } from '../../domain/signOff';
import { LOST_IN_RESTORE } from '../../src/redux/queue/entry';
import { ok } from '../support/client';
import { PASSWORD } from '../support/firm';
import { inspectionDate, note, reading, seepageLocation, signOff } from '../support/inputs';
import { arrives, noRoute, replyLost } from './network';
import { opsOf, setScene, THREE_THINGS } from './scene';

describe('when the case is taken away', () => {
  async function loseTheCase() {
    const scene = await setScene();
    scene.goOffline();
    await scene.doThreeThings();
    await scene.assignTo(scene.other);
    await scene.reconnect();
    return scene;
  }

  test('queued work moves to "Not sent", and all arrives once the case is back', async () => {
    const { phone, tech, id, actionsOnServer, ...scene } = await loseTheCase();
    await scene.restart();
    const notSent = Array(3).fill({ errorCode: 'case_reassigned', lastError: 'Case reassigned' });
    expect(phone.queue).toMatchObject({ entries: [], notSent });
    expect([phone.view(id), await actionsOnServer()]).toEqual([undefined, ['reassigned']]);

    await scene.assignTo(tech);
    await scene.sendAllAgain();
    expect((await actionsOnServer()).slice(2)).toEqual(THREE_THINGS);
    expect(phone.queue).toMatchObject({ entries: [], notSent: [] });
  });

  test('Discard removes the work and its photo for good', async () => {
    const { phone } = await loseTheCase();
    await phone.workspace.work.discard(phone.queue.notSent.map(entry => entry.id));
    await phone.launch();
    expect([phone.queue.notSent, phone.storedUnder('unsent')]).toEqual([[], []]);
  });

  test('work that had arrived unanswered is not called "Not sent"', async () => {
    const { phone, network, other, ...scene } = await setScene();
    scene.goOffline();
    await scene.save('addNote', note());
    await scene.save('saveItem', reading());
    network.fate = (deliver, { line }) => (line.endsWith('notes') ? noRoute : replyLost)(deliver);
    await scene.reconnect();
    phone.kill();
    await scene.assignTo(other);
    network.deal(arrives);
    await scene.restart();
    expect(await scene.actionsOnServer()).toEqual(['item_added', 'reassigned']);
    expect(phone.queue).toMatchObject({ entries: [], notSent: [{ op: 'addNote' }] });
  });

  test.each([
    ['case_reassigned', 'assign'],
    ['case_closed', 'cancel'],
  ])('an editor that was open still saves, to "Not sent" as %s', async (errorCode, route) => {
    const { phone, admin, other, id, settle } = await setScene();
    const seen = phone.view(id);
    await ok(admin.post(`/cases/${id}/${route}`, { assigneeId: other.id, reason: 'Called off' }));
    await settle();
    await phone.workspace.work.save(seen, () => [{ op: 'saveItem', payload: reading() }]);
    await settle();
    expect(phone.queue).toMatchObject({ entries: [], notSent: [{ errorCode }] });
  });

  test('work that had all arrived leaves nothing behind', async () => {
    const { phone, other, id, doThreeThings, assignTo } = await setScene();
    await doThreeThings();
    await assignTo(other);
    expect(phone.queue.notSent).toEqual([]);
    expect(phone.storedUnder('').join()).not.toContain(id);
  });
});

describe('when the server is restored from an older backup', () => {
  test('the queue is kept, missing work is offered, and Send again restores it', async () => {
    const { phone, server, time, admin, id, save, ...scene } = await setScene();
    const [edited, deleted] = [
      await save('saveItem', reading()),
      await save('saveItem', reading()),
    ];
    const restore = server.backUp();
    await scene.doThreeThings();
    const photoId = await scene.takePhoto();
    const location = await save('saveItem', seepageLocation());
    await save('editPhoto', { id: photoId, itemId: location.id, caption: 'Under the bath' });
    await save('saveItem', { ...edited, readingValue: 30 });
    await save('saveItem', { ...edited, readingValue: 31 });
    await save('deleteItem', deleted);
    await save('saveItem', inspectionDate());
    await save('saveFindings', { findings: 'Cracked pipe' });
    await save('signOff', signOff({ signedAt: toInstant(time.now()) }));
    await ok(admin.post(`/cases/${id}/notes`, note({ text: 'Not the technician’s own' })));
    await save('submit');
    scene.goOffline();
    await save('addNote', note({ text: 'Still queued' }));
    const before = phone.view(id);

    restore();
    await scene.reconnect();
    await scene.restart();
    expect(phone.view(id)).toEqual(await scene.onServer());
    expect(phone.view(id)).toMatchObject({ photos: [], notes: [{ text: 'Still queued' }] });
    expect(opsOf(phone.queue.notSent).join(' ')).toBe(
      'checkIn saveItem addPhoto addPhoto saveItem editPhoto saveItem deleteItem saveItem saveFindings signOff submit',
    );
    for (const entry of phone.queue.notSent) expect(entry.errorCode).toBe(LOST_IN_RESTORE);

    await scene.sendAllAgain();
    const after = await scene.onServer();
    expect(phone.queue).toMatchObject({ entries: [], notSent: [] });
    expect(digestOfRecord(after)).toBe(digestOfRecord(before));
    expect(after).toMatchObject({
      status: 'submitted',
      signOff: before.signOff,
      checkIns: [{ arrivedAt: before.checkIns[0].arrivedAt }],
      photos: before.photos.map(({ itemId, sha256 }) => ({ itemId, sha256 })),
    });
  });

  test('a session that the backup lacks ends, but not before its work is kept', async () => {
    const { phone, server, tech, save, ...scene } = await setScene();
    await save('addNote', note());
    const item = await save('saveItem', reading());
    await phone.runtime.account.signOut();
    const restore = server.backUp();
    const signIn = () => phone.signIn(tech.email, PASSWORD).then(scene.settle);
    await signIn();
    await save('saveItem', { ...item, readingValue: 31 });
    await scene.takePhoto();

    restore();
    await scene.restart();
    expect([phone.workspace, phone.storedUnder('saved')]).toEqual([null, []]);
    await signIn();
    expect(opsOf(phone.queue.notSent)).toEqual(['saveItem', 'addPhoto']);
    await scene.sendAllAgain();
    expect(await scene.onServer()).toMatchObject({
      notes: [{}],
      items: [{ readingValue: 31 }],
      photos: [{}],
    });
  });

  test('a copy with the same revision is still replaced, even across a full disk', async () => {
    const { phone, server, admin, id, ...scene } = await setScene();
    const addNote = text => ok(admin.post(`/cases/${id}/notes`, note({ text })));
    const restore = server.backUp();
    await addNote('Before');
    await scene.settle();
    phone.hardware.isDiskFull = true;
    restore();
    await addNote('After');
    await scene.settle();
    phone.hardware.isDiskFull = false;
    await scene.addCase('assigned');
    await scene.restart();
    expect(phone.view(id).notes).toMatchObject([{ text: 'After' }]);
  });

  test('work on a case that the backup lacks is offered too', async () => {
    const { phone, server, time, addCase } = await setScene();
    const restore = server.backUp();
    const { id } = await addCase('in_progress');
    restore();
    await time.pass(MINUTE);
    expect(phone.view(id)).toBeUndefined();
    expect(opsOf(phone.queue.notSent)).toEqual(['checkIn', 'addPhoto', 'saveItem', 'saveItem']);
  });

  test('the phone keeps its copy until the missing work is on disk', async () => {
    const { phone, server, time, id, save, restart } = await setScene();
    const restore = server.backUp();
    await save('saveItem', reading());
    phone.hardware.isDiskFull = true;
    restore();
    await time.pass(MINUTE);
    expect(phone.view(id).items).toHaveLength(1);
    phone.hardware.isDiskFull = false;
    await time.pass(MINUTE);
    await restart();
    expect([phone.view(id).items, opsOf(phone.queue.notSent)]).toEqual([[], ['saveItem']]);
  });

  test('work that is still queued is not offered as well', async () => {
    const { phone, server, network, time, takePhoto, actionsOnServer } = await setScene();
    const restore = server.backUp();
    network.deal(replyLost, /POST .*photos/);
    await takePhoto();
    restore();
    network.deal(arrives);
    await time.pass(MINUTE);
    expect(phone.queue).toMatchObject({ entries: [], notSent: [] });
    expect(await actionsOnServer()).toEqual(['photo_added']);
  });
});
