import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/dates';
import { getCases } from '../../src/api/cases/requests';
import { reading } from '../support/inputs';
import { arrives, foreignJson, foreignPage, refusedWith, requestLost } from './network';
import { opsOf, PHOTO, setScene, THREE_THINGS } from './scene';

const sessionOn = phone => phone.runtime.store.getState().session;

async function withExpiredToken() {
  const scene = await setScene();
  scene.phone.foreground.set(false);
  await scene.time.pass(HOUR);
  return scene;
}

describe('an expired token', () => {
  test('met by ten requests at once is refreshed once', async () => {
    const { phone, network, time } = await withExpiredToken();
    const requests = Array.from({ length: 10 }, () => getCases(phone.workspace.http));
    expect(await time.until(Promise.all(requests))).toHaveLength(10);
    expect(network.matching(/refresh/)).toHaveLength(1);
    expect(network.matching(/cases/)).toHaveLength(20);
  });

  test.each([
    ['times out', requestLost],
    ['gets a 5xx', refusedWith('server_error')],
    ['meets a portal', foreignPage(401)],
  ])('whose refresh %s is a network failure', async (_, fate) => {
    const { phone, network, time, save, actionsOnServer } = await withExpiredToken();
    network.deal(fate, /refresh/);
    await save('saveItem', reading());
    await time.pass(20 * SECOND);
    expect(phone.queue.entries).toMatchObject([{ refused: false }]);
    network.deal(arrives);
    await time.pass(MINUTE);
    expect(await actionsOnServer()).toEqual(['item_added']);
  });

  test('signs the user out when the replay is refused too', async () => {
    const { phone, network, save } = await setScene();
    network.deal(refusedWith('session_expired'), /items/);
    await save('saveItem', reading());
    expect(network.matching(/items/)).toHaveLength(2);
    expect(sessionOn(phone)).toMatchObject({ user: null, endedBecause: 'session_expired' });
  });

  test('is not final when the app slept through the new one’s hour', async () => {
    const { phone, network, clock, save } = await setScene();
    network.deal(() => {
      clock.error += HOUR;
      return refusedWith('session_expired')();
    }, /items/);
    await save('saveItem', reading());
    expect(phone.queue.entries).toMatchObject([{ refused: false, attempts: 1 }]);
  });

  test('does not stop a start with no signal after 30 days', async () => {
    const { phone, time, id, goOffline, restart, reconnect } = await setScene();
    goOffline();
    await time.pass(30 * DAY);
    await restart();
    expect(phone.view(id)).toMatchObject({ id });
    await reconnect();
    expect(phone.workspace.store.getState().activity.isOnline).toBe(true);
  });
});

describe('a reply that is not ours', () => {
  test.each([
    ...[200, 302, 401, 403, 404, 409, 502].map(status => [`HTML ${status}`, foreignPage(status)]),
    ...[200, 401].map(status => [`other JSON ${status}`, foreignJson(status)]),
    ['408', refusedWith('request_timeout')],
    ['429', refusedWith('too_many_requests')],
  ])('%s touches neither the session nor the queue', async (_, fate) => {
    const { phone, network, time, id, save } = await setScene();
    network.deal(fate);
    await save('saveItem', reading());
    await time.pass(MINUTE);
    expect(phone.queue).toMatchObject({ entries: [{ attempts: 3, refused: false }], notSent: [] });
    expect(phone.view(id).items).toHaveLength(1);
  });

  test('a bare 413 fails the upload for its size', async () => {
    const { phone, network, takePhoto } = await setScene();
    network.deal(foreignPage(413), /photos/);
    await takePhoto();
    expect(phone.queue.entries).toMatchObject([{ refused: true, errorCode: 'too_large' }]);
  });
});

describe('signing out', () => {
  test('by deactivation wipes all but unsent work, which arrives once at the next sign-in', async () => {
    const { phone, tech, editUser, ...scene } = await setScene();
    await scene.addCase('in_progress');
    scene.goOffline();
    await scene.doThreeThings();
    await editUser(tech, { active: false });
    await scene.reconnect();
    expect(sessionOn(phone)).toMatchObject({ user: null, endedBecause: 'account_disabled' });
    expect(phone.storedUnder('saved')).toEqual([]);
    expect(phone.hardware.keychain.size).toBe(0);
    expect(phone.push).toMatchObject({ shown: [], scheduled: [] });

    await editUser(tech, { active: true });
    await scene.restart();
    await scene.signIn(tech);
    expect(await scene.actionsOnServer()).toEqual(THREE_THINGS);
    expect(phone.queue.entries).toEqual([]);
  });

  test('with a request in flight leaves the next user nothing to see or send', async () => {
    const { phone, network, time, id, tech, other, save, signIn, signOut } = await setScene();
    network.deal(
      deliver => deliver().then(reply => time.sleep(5 * SECOND).then(() => reply)),
      /items/,
    );
    await save('saveItem', reading());
    await save('saveItem', reading());
    await signOut();
    await signIn(other);
    await time.pass(MINUTE);
    expect(phone.workspace.store.getState()).toMatchObject({ queue: { entries: [] } });
    expect(phone.view(id)).toBeUndefined();
    expect(phone.storedUnder('saved').join()).not.toContain(id);
    expect(network.matching(/items/)).toHaveLength(1);

    network.deal(arrives);
    await signIn(tech);
    expect(phone.view(id)).toMatchObject({ rev: 4, items: [{}, {}] });
  });

  test('waits for a photo that is being written, and then wipes it', async () => {
    const { phone, time, id, signOut } = await setScene('in_progress');
    phone.onDiskAccess = () => {
      phone.onDiskAccess = () => undefined;
      return time.sleep(5 * SECOND);
    };
    void phone.workspace.photos.ensure(phone.view(id).photos[0].objectKey, 'full');
    await time.pass(0);
    await signOut();
    await time.pass(MINUTE);
    expect(phone.storedUnder('saved')).toEqual([]);
  });

  test('finishes a save that has begun, and refuses a later one', async () => {
    const { phone, time, id, tech, signIn, signOut, actionsOnServer } = await setScene();
    const [{ work }, seen] = [phone.workspace, phone.view(id)];
    phone.onDiskAccess = () => time.sleep(50);
    const saving = phone.takePhoto(id, PHOTO);
    await signOut();
    await saving;
    const late = work.save(seen, () => [{ op: 'saveItem', payload: reading() }]);
    await expect(late).rejects.toMatchObject({ code: 'not_saved' });
    await signIn(tech);
    expect(await actionsOnServer()).toEqual(['photo_added']);
  });

  test('on a full disk lasts through a restart', async () => {
    const { phone, goOffline, signOut, restart } = await setScene();
    goOffline();
    phone.hardware.isDiskFull = true;
    await signOut();
    await restart();
    expect([phone.workspace, sessionOn(phone).user]).toEqual([null, null]);
  });

  test('for a write that the role forbids happens only once', async () => {
    const { phone, network, tech, save, signIn } = await setScene();
    network.deal(refusedWith('wrong_role'), /items/);
    await save('saveItem', reading());
    expect(sessionOn(phone).endedBecause).toBe('wrong_role');
    await signIn(tech);
    expect(phone.queue.entries).toMatchObject([{ refused: true }]);
  });
});

describe('starting up', () => {
  test('after a reinstall clears the tokens that the Keychain kept', async () => {
    const { phone } = await setScene();
    expect(phone.hardware.keychain.size).toBe(2);
    await phone.reinstall();
    expect([phone.workspace, phone.hardware.keychain.size]).toEqual([null, 0]);
  });

  test('with a locked Keychain keeps the session, and sends once it opens', async () => {
    const { phone, time, save, restart } = await setScene();
    phone.hardware.isKeychainLocked = true;
    await restart();
    await save('saveItem', reading());
    expect(phone.queue.entries).toHaveLength(1);
    phone.hardware.isKeychainLocked = false;
    await time.pass(10 * SECOND);
    expect(phone.queue.entries).toEqual([]);
  });

  test('with a temporary password syncs nothing until it is changed', async () => {
    const { phone, server, network, time, signIn, restart } = await setScene();
    await signIn(await server.hire('technician', { mustChangePassword: true }));
    await restart();
    expect(sessionOn(phone).user.mustChangePassword).toBe(true);
    expect(network.matching(/sync/)).toEqual([]);
    const change = { newPassword: 'my own password' };
    await time.until(phone.runtime.account.changePassword(phone.workspace, change, randomUUID()));
    expect(network.matching(/sync/)).toHaveLength(1);
  });
});

describe('a change of role', () => {
  test('to administrator keeps the session and moves queued work to "Not sent"', async () => {
    const { phone, tech, other, ...scene } = await setScene();
    scene.goOffline();
    await scene.doThreeThings();
    await scene.assignTo(other);
    await scene.editUser(tech, { role: 'admin' });
    await scene.reconnect();
    expect(phone.workspace.actor.role).toBe('admin');
    expect(opsOf(phone.queue.notSent)).toEqual(['checkIn', 'saveItem', 'addPhoto']);
  });

  test.each([1, 2, 3, 4, Infinity])(
    'to technician never shows the firm’s cases, even if killed at write %d',
    async writesToLive => {
      const { phone, server, time, id, ...scene } = await setScene();
      const manager = await server.hire('admin');
      await scene.signIn(manager);
      await time.until(phone.workspace.download.open(id));
      phone.killAtWrite(writesToLive);
      await scene.editUser(manager, { role: 'technician' });
      scene.goOffline();
      await scene.restart();
      expect(phone.workspace.actor.role === 'technician' && phone.view(id)).toBeFalsy();
      await scene.reconnect();
      expect([phone.workspace.actor.role, phone.view(id)]).toEqual(['technician', undefined]);
    },
  );
});
