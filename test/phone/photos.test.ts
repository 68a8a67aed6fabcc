import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../domain/dates';
import { MAX_PHOTOS } from '../../domain/schemas/photo';
import { ok } from '../support/client';
import { photoForm } from '../support/inputs';
import { arrives, replyCutOff, requestLost } from './network';
import { opsOf, PHOTO, setScene } from './scene';

const MARKS = [{ type: 'circle', cx: 0.5, cy: 0.5, r: 0.1, color: 'red' }];

describe('an unsent photo', () => {
  test('arrives after temporary files vanish and the app’s folder moves', async () => {
    const { phone, admin, id, save, ...scene } = await setScene();
    scene.goOffline();
    await save('editPhoto', { id: await scene.takePhoto(), annotations: MARKS });
    await scene.restart();
    expect(await phone.look(phone.view(id).photos[0], 'thumb')).toEqual(PHOTO);

    await scene.reconnect();
    const [{ objectKey, annotations }] = (await scene.onServer()).photos;
    expect([await ok(admin.get(`/photos/${objectKey}`)), annotations]).toEqual([PHOTO, MARKS]);
    expect(phone.storedUnder('unsent')).toEqual([]);
  });

  test('is not saved if its temporary file has already vanished', async () => {
    const { phone, id } = await setScene();
    await expect(phone.takePhoto(id, undefined)).rejects.toMatchObject({ code: 'not_saved' });
    expect(phone.queue.entries).toEqual([]);
  });

  test('survives a second press of Save', async () => {
    const { phone, id, takePhoto, goOffline, reconnect, actionsOnServer } = await setScene();
    goOffline();
    await phone.takePhoto(id, undefined, { id: await takePhoto() });
    await reconnect();
    expect([await actionsOnServer(), phone.queue.entries]).toEqual([['photo_added'], []]);
  });

  test('whose file is gone fails, rather than retrying for ever', async () => {
    const { phone, takePhoto, goOffline, reconnect } = await setScene();
    goOffline();
    await takePhoto();
    phone.hardware.files.clear();
    await reconnect();
    expect(phone.queue.entries).toMatchObject([{ refused: true, errorCode: 'file_missing' }]);
  });

  test('that is deleted never leaves the phone', async () => {
    const { phone, network, save, takePhoto, goOffline, reconnect } = await setScene();
    goOffline();
    const id = await takePhoto();
    await save('editPhoto', { id, annotations: MARKS });
    await save('deletePhoto', { id });
    expect(phone.storedUnder('unsent')).toEqual([]);
    await reconnect();
    expect([network.matching(/(POST|PATCH) .*photos/), phone.queue.entries]).toEqual([[], []]);
  });

  test('that is deleted on its way up stops uploading', async () => {
    const { phone, network, save, takePhoto } = await setScene();
    network.deal(requestLost, /POST .*photos/);
    await save('deletePhoto', { id: await takePhoto() });
    expect(network.matching(/POST .*photos/)[0].config.signal.aborted).toBe(true);
    expect(phone.queue.entries).toEqual([]);
  });
});

test('the limit counts queued photos, a replay of the last passes, and a deletion makes room', async () => {
  const { phone, network, tech, id, takePhoto, ...scene } = await setScene();
  for (let count = 1; count < MAX_PHOTOS; count += 1) {
    await ok(tech.post(`/cases/${id}/photos`, await photoForm()));
  }
  await scene.settle();
  scene.goOffline();
  const last = await takePhoto();
  await expect(takePhoto()).rejects.toMatchObject({ code: 'photo_limit' });
  expect(phone.storedUnder('unsent')).toHaveLength(1);
  network.deal(replyCutOff, /POST .*photos/);
  await scene.reconnect();
  network.deal(arrives);
  await scene.time.pass(MINUTE);

  scene.goOffline();
  await scene.save('deletePhoto', { id: last });
  await takePhoto();
  expect(opsOf(phone.queue.entries)).toEqual(['deletePhoto', 'addPhoto']);
  await scene.reconnect();
  expect(phone.queue.entries).toEqual([]);
  expect((await scene.onServer()).photos).toHaveLength(MAX_PHOTOS);
});

describe('downloaded photos', () => {
  test('stay under 300 MB, losing the oldest full photos first and no unsent one', async () => {
    const { phone, network, time, id, takePhoto, restart } = await setScene('in_progress');
    const [older, newer] = [await takePhoto(), await takePhoto()];
    const photoWith = photoId => phone.view(id).photos.find(photo => photo.id === photoId);
    const pathOf = photoId => phone.workspace.photos.heldPath(photoWith(photoId).objectKey, 'full');
    const paths = [await pathOf(older), await pathOf(newer)];
    for (const path of paths) phone.hardware.files.set(path, { length: 150 * 1024 * 1024 });
    network.deal(requestLost, /POST .*photos/);
    const unsent = await takePhoto();
    await restart();

    const first = phone.view(id).photos.find(photo => ![older, newer, unsent].includes(photo.id));
    await time.until(phone.look(first, 'full'));
    expect(paths.map(path => phone.hardware.files.has(path))).toEqual([false, true]);
    expect(phone.storedUnder('saved/').filter(path => path.includes('/thumb'))).toHaveLength(3);
    expect(phone.storedUnder('unsent')).toHaveLength(1);
  });

  test.each([
    ['their case is reassigned', ({ assignTo, other }) => assignTo(other)],
    ['they are deleted', ({ save, phone, id }) => save('deletePhoto', phone.view(id).photos[0])],
  ])('leave the phone when %s', async (_, act) => {
    const scene = await setScene();
    await scene.takePhoto();
    expect(scene.phone.storedUnder('saved/')).toHaveLength(2);
    await act(scene);
    expect(scene.phone.storedUnder('saved/')).toEqual([]);
  });

  test('are not all fetched again and again onto a full disk', async () => {
    const { phone, network, time, addCase } = await setScene();
    phone.hardware.isDiskFull = true;
    for (let count = 0; count < 3; count += 1) await addCase('in_progress');
    network.requests.length = 0;
    await time.pass(MINUTE);
    expect(network.matching(/photos/).length).toBeLessThanOrEqual(2);
    phone.hardware.isDiskFull = false;
    await time.pass(MINUTE);
    expect(phone.storedUnder('saved/')).toHaveLength(3);
  });
});
