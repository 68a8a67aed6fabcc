import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../domain/dates';
import frozen from '../fixtures/phoneStoreV1.json';
import { openCase } from '../support/firm';
import { note, reading } from '../support/inputs';
import { opsOf, PHOTO, setScene, THREE_THINGS } from './scene';
import { newHardware } from './standIns';

const snapshotOf = ({ values, keychain, files }) => [values, keychain, files].map(map => [...map]);

test('a version 1 store opens with no signal, and its queue drains', async () => {
  const { phone, server, admin, ...scene } = await setScene();
  const bytesOf = texts =>
    new Map(Object.entries(texts).map(([key, text]) => [key, Buffer.from(text)]));
  phone.hardware = {
    ...newHardware(),
    values: bytesOf(frozen.values),
    files: bytesOf(frozen.files),
    keychain: new Map(Object.entries(frozen.keychain)),
  };
  scene.goOffline();
  await scene.restart();
  const { actor } = phone.workspace;
  const [{ caseId }] = phone.queue.entries;
  expect(new Set(opsOf(phone.queue.entries)).size).toBe(10);
  expect(phone.queue).toMatchObject({ notSent: [{ op: 'addPhoto' }], unreadable: [] });
  expect(phone.view(caseId)).toMatchObject({ status: 'submitted', progress: 100 });
  expect(phone.runtime.translations.language).toBe('zh-HK');

  await scene.time.pass(10 * MINUTE);
  await server.hire('technician', actor);
  await openCase(admin, { id: caseId, assigneeId: actor.id });
  await scene.reconnect();
  await scene.signIn(actor);
  expect(phone.queue).toMatchObject({ entries: [], notSent: [{ op: 'addPhoto' }] });
  expect(phone.storedUnder('unsent')).toHaveLength(1);
  expect(await scene.onServer(caseId)).toMatchObject({
    status: 'submitted',
    findings: '𨋢槽旁水管破裂',
    checkIns: [{ lat: 22.3 }],
    items: [{ kind: 'inspection_date' }, { kind: 'seepage_location' }, { readingValue: 28 }],
    photos: [{ caption: 'Above the bath', annotations: [{}, {}, { value: '28%' }] }],
    notes: [{ text: 'Ring twice' }],
    signOff: { name: 'Mrs Lee' },
  });
});

test('1,000 entries of 3 kB survive a restart', async () => {
  const { phone, id, goOffline } = await setScene();
  goOffline();
  const change = () => ({ op: 'saveFindings', payload: { findings: '𨋢'.repeat(750) } });
  await phone.workspace.work.save(phone.view(id), () => Array.from({ length: 1000 }, change));
  const saved = phone.queue.entries;
  await phone.launch();
  expect(phone.queue.entries).toHaveLength(1000);
  expect(phone.queue.entries).toEqual(saved);
});

describe('damaged storage', () => {
  async function damageQueue(damage) {
    const scene = await setScene();
    scene.goOffline();
    await scene.takePhoto();
    await scene.save('addNote', note());
    const [{ values }, key] = [scene.phone.hardware, scene.phone.workspace.places.keys.queue];
    const damaged = damage(values.get(key).toString());
    values.set(key, Buffer.from(damaged));
    return { ...scene, damaged };
  }

  test('an unreadable entry is set aside with its photo, and the rest goes', async () => {
    const { phone, ...scene } = await damageQueue(text => text.replace('addPhoto', 'addVideo'));
    await scene.restart();
    await scene.reconnect();
    await scene.restart();
    expect(phone.queue).toMatchObject({ entries: [], unreadable: [{ op: 'addVideo' }] });
    expect(phone.storedUnder('unsent')).toHaveLength(1);
    expect(await scene.actionsOnServer()).toEqual(['note_added']);
  });

  test('an unreadable queue is kept whole under another key', async () => {
    const { phone, damaged, restart, save } = await damageQueue(text => text.slice(0, -9));
    await restart();
    await save('saveItem', reading());
    await restart();
    const kept = phone.storedUnder('queue').map(key => phone.hardware.values.get(key).toString());
    expect(kept).toContain(damaged);
    expect(opsOf(phone.queue.entries)).toEqual(['saveItem']);
    expect(phone.storedUnder('unsent')).toHaveLength(1);
  });

  test.each([1, 2, 3, 4, 5])('a failure from read %i on overwrites nothing', async readsToGo => {
    const { phone, time, restart } = await damageQueue(text => text);
    const before = snapshotOf(phone.hardware);
    phone.onDiskAccess = () => void (phone.hardware.isDiskUnreadable = (readsToGo -= 1) <= 0);
    await expect(phone.launch()).rejects.toThrow('Database is locked');
    phone.onDiskAccess = () => undefined;
    phone.hardware.isDiskUnreadable = false;
    await time.pass(MINUTE);
    expect(snapshotOf(phone.hardware)).toEqual(before);
    await restart();
    expect(opsOf(phone.queue.entries)).toEqual(['addPhoto', 'addNote']);
  });
});

describe('a full disk', () => {
  test.each([
    ['checked_in', ({ checkIn }) => checkIn()],
    ['item_added', ({ save }) => save('saveItem', reading())],
    ['photo_added', ({ takePhoto }) => takePhoto()],
  ])('declines the save, and "%s" happens once there is room', async (action, act) => {
    const { phone, ...scene } = await setScene();
    phone.hardware.isDiskFull = true;
    await expect(act(scene)).rejects.toMatchObject({ code: 'not_saved' });
    await scene.settle();
    expect([phone.queue.entries, await scene.actionsOnServer()]).toEqual([[], []]);
    phone.hardware.isDiskFull = false;
    await act(scene);
    expect(await scene.actionsOnServer()).toEqual([action]);
  });

  async function drainOntoFullDisk() {
    const scene = await setScene();
    scene.goOffline();
    await scene.doThreeThings();
    scene.phone.hardware.isDiskFull = true;
    await scene.reconnect();
    return scene;
  }

  test('still uploads, which frees space, and a restart doubles nothing', async () => {
    const { phone, restart, actionsOnServer } = await drainOntoFullDisk();
    expect(phone.storedUnder('unsent')).toEqual([]);
    await restart();
    expect([phone.queue.entries, await actionsOnServer()]).toEqual([[], THREE_THINGS]);
  });

  test('catches up by itself once there is room', async () => {
    const { phone, time, id, goOffline, restart, onServer } = await drainOntoFullDisk();
    phone.hardware.isDiskFull = false;
    await time.pass(MINUTE);
    goOffline();
    await restart();
    expect([phone.queue.entries, phone.view(id)]).toEqual([[], await onServer()]);
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'a kill at write %i of a photo’s journey leaves it sent once or never saved',
  async writesToLive => {
    const { phone, id, settle, restart, actionsOnServer } = await setScene();
    let isSaved = false;
    phone.killAtWrite(writesToLive);
    void phone.takePhoto(id, PHOTO).then(() => (isSaved = true));
    await settle();
    await restart();
    expect(await actionsOnServer()).toEqual(isSaved ? ['photo_added'] : []);
    expect([phone.queue.entries, phone.storedUnder('unsent')]).toEqual([[], []]);
  },
);
