import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/dates';
import { hasFailed } from '../../src/redux/queue/entry';
import { note, reading, signOff } from '../support/inputs';
import { arrives, noRoute, refusedWith, replyCutOff, replyLost, requestLost } from './network';
import { opsOf, setScene } from './scene';

const secondsOf = requests => requests.map(({ at }) => (at - requests[0].at) / SECOND);
const UPLOADS = /POST .*photos/;

describe('waiting between attempts', () => {
  test.each([
    ['is unreachable', noRoute, /./],
    ['answers polls but fails the write', refusedWith('server_error'), /items/],
  ])('follows the schedule while the server %s', async (_, fate, pattern) => {
    const { phone, network, time, save } = await setScene();
    network.deal(fate, pattern);
    await save('saveItem', reading());
    await time.pass(753 * SECOND);
    expect(phone.queue.entries.map(hasFailed)).toEqual([false]);
    await time.pass(2 * SECOND);
    expect(phone.queue.entries.map(hasFailed)).toEqual([true]);
    await time.pass(10 * MINUTE);
    expect(secondsOf(network.matching(/items/))).toEqual([0, 5, 35, 155, 755, 1355]);
  });

  const toggle = signal => [false, true].forEach(signal.set);

  test.each([
    ['reconnecting', ({ phone }) => toggle(phone.connected)],
    ['opening the app', ({ phone }) => toggle(phone.foreground)],
    ['restarting the app', ({ restart }) => restart()],
    ['"Retry uploads"', ({ phone }) => phone.workspace.work.retry()],
    ['a poll that gets through again', ({ time }) => time.pass(30 * SECOND)],
  ])('is ended by %s', async (_, act) => {
    const scene = await setScene();
    scene.network.deal(noRoute);
    await scene.save('saveItem', reading());
    await scene.time.pass(3 * MINUTE);
    scene.network.deal(arrives);
    await act(scene);
    await scene.time.pass(0);
    expect(await scene.actionsOnServer()).toEqual(['item_added']);
  });

  test('counts no attempt without a connection, nor one that the connection broke', async () => {
    const { phone, network, time, save, goOffline, reconnect } = await setScene();
    network.deal(requestLost, /items/);
    await save('saveItem', reading());
    goOffline();
    await reconnect();
    await time.pass(9 * SECOND);
    goOffline();
    await time.pass(HOUR);
    expect(secondsOf(network.matching(/items/))).toEqual([0, 10]);
    expect(phone.queue.entries).toMatchObject([{ attempts: 0 }]);
  });

  test('after a refusal lasts until Retry', async () => {
    const { phone, network, time, save, restart, settle } = await setScene();
    network.deal(refusedWith('case_full'), /items/);
    await save('saveItem', reading());
    network.deal(arrives);
    await restart();
    await time.pass(11 * MINUTE);
    const lastError = refusedWith('case_full')().body.message;
    expect(phone.queue.entries).toMatchObject([{ attempts: 1, refused: true, lastError }]);
    phone.workspace.work.retry();
    await settle();
    expect(phone.queue.entries).toEqual([]);
  });
});

describe('a lost reply', () => {
  test.each([
    ['checked_in', ({ checkIn }) => checkIn()],
    ['photo_added', ({ takePhoto }) => takePhoto()],
    ['item_added', ({ save }) => save('saveItem', reading())],
    ['item_deleted', ({ save }, { items }) => save('deleteItem', items[0])],
    ['photo_edited', ({ save }, { photos }) => save('editPhoto', { ...photos[0], caption: 'Wet' })],
    ['photo_deleted', ({ save }, { photos }) => save('deletePhoto', photos[0])],
    ['no_access', ({ save }) => save('addNote', note({ kind: 'no_access' }))],
    ['findings_edited', ({ save }) => save('saveFindings', { findings: 'Cracked pipe' })],
    ['signed_off', ({ save }) => save('signOff', signOff())],
    ['submitted', ({ save }) => save('submit')],
  ])('leaves one "%s"', async (action, act) => {
    const scene = await setScene('in_progress');
    const { phone, network, time, id } = scene;
    const before = phone.view(id);
    network.deal(replyCutOff, / \/cases/);
    await act(scene, before);
    network.deal(arrives);
    await time.pass(5 * SECOND);

    const after = await scene.onServer();
    expect(network.matching(/ \/cases/)).toHaveLength(2);
    expect(after.history.slice(before.history.length)).toMatchObject([{ action }]);
    expect([phone.view(id), phone.queue.entries]).toEqual([after, []]);
  });

  test('to 28 does not undo the edit to 31', async () => {
    const { network, time, save, onServer, actionsOnServer } = await setScene();
    network.deal(replyLost, /items/);
    const item = await save('saveItem', reading({ readingValue: 28 }));
    network.deal(arrives);
    await save('saveItem', { ...item, readingValue: 31 });
    await time.pass(15 * SECOND);
    expect((await onServer()).items).toMatchObject([{ readingValue: 31 }]);
    expect(await actionsOnServer()).toEqual(['item_added', 'item_edited']);
  });
});

describe('timeouts', () => {
  test('a write gives a stalled server ten seconds', async () => {
    const { server, network, time, save, actionsOnServer } = await setScene();
    server.stall();
    await save('saveItem', reading());
    server.stall(false);
    await time.pass(MINUTE);
    expect(secondsOf(network.matching(/items/))).toEqual([0, 10 + 5]);
    expect(await actionsOnServer()).toEqual(['item_added']);
  });

  async function uploadAtPace(pauses, replyDelay = 0) {
    const scene = await setScene();
    scene.network.deal(async (deliver, { config }) => {
      scene.network.deal(arrives);
      for (const [index, pause] of pauses.entries()) {
        await scene.time.sleep(pause * SECOND);
        config.onUploadProgress({ progress: (index + 1) / pauses.length });
      }
      return scene.time.sleep(replyDelay * SECOND).then(deliver);
    }, UPLOADS);
    await scene.takePhoto();
    return scene;
  }

  test.each([
    ['that keeps moving is never cut off', [9, 9, 9, 9], 0, [0]],
    ['that stalls for ten seconds is retried', [9, 11], 0, [0, 9 + 10 + 5]],
    ['may wait 59 seconds for its reply', [1], 59, [0]],
    ['is retried after 60 seconds with no reply', [1], 61, [0, 1 + 60 + 5]],
  ])('an upload %s', async (_, pauses, replyDelay, attempts) => {
    const { phone, network, time, actionsOnServer } = await uploadAtPace(pauses, replyDelay);
    await time.pass(2 * MINUTE);
    expect(secondsOf(network.matching(UPLOADS))).toEqual(attempts);
    expect([await actionsOnServer(), phone.queue.entries]).toEqual([['photo_added'], []]);
  });

  test('an upload reports its progress', async () => {
    const { phone, time } = await uploadAtPace([4, 4, 4, 4]);
    await time.pass(8 * SECOND);
    expect(Object.values(phone.workspace.store.getState().activity.sending)).toEqual([0.5]);
  });
});

test('a stalled photo holds up its own Submit, but no item and no other case', async () => {
  const { phone, network, time, id, ...scene } = await setScene('in_progress');
  const second = await scene.addCase('in_progress');
  network.deal(requestLost, UPLOADS);
  await scene.takePhoto();
  await scene.save('saveItem', reading());
  await phone.save(second.id, 'submit', {});
  await scene.save('submit');
  expect(opsOf(phone.queue.entries)).toEqual(['addPhoto', 'submit']);
  expect(phone.view(id).status).toBe('submitted');
  expect(await scene.onServer()).toMatchObject({ status: 'in_progress', progress: 100 });
  expect(await scene.onServer(second.id)).toMatchObject({ status: 'submitted' });

  network.deal(arrives);
  await time.pass(15 * SECOND);
  expect((await scene.actionsOnServer()).slice(-2)).toEqual(['photo_added', 'submitted']);
});
