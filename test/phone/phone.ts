import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { toInstant } from '../../domain/dates';
import { systemClock } from '../../src/device/clock';
import { createSignal } from '../../src/signal';
import { runtimeOf } from '../../src/runtime';
import { never } from '../support/time';
import { memoryFiles, memoryKeychain, memoryStorage, newHardware, recordingPush } from './standIns';

/** The app's real runtime, without screens, on stand-ins that misbehave as phones do. */
export function newPhone(serverUrl, { http = axios.getAdapter('http'), clock = systemClock } = {}) {
  let process = { isAlive: false };

  function deviceFor(life) {
    // A dead process touches neither the disk nor the network again.
    const access = async kind => {
      if (life.isAlive) await phone.onDiskAccess(kind);
      if (kind === 'write' && (life.writesToLive -= 1) === 0) life.isAlive = false;
      if (!life.isAlive) await never();
    };
    const whileAlive =
      run =>
      (...inputs) =>
        life.isAlive ? run(...inputs) : never();
    const heard = ({ get, subscribe }) => ({ get, subscribe: run => subscribe(whileAlive(run)) });
    const { show, schedule } = phone.push;
    return {
      build: { audience: 'everyone', serverUrl, allowsPlainHttp: true, version: 'test' },
      locale: 'en',
      clock: { ...clock, after: (delay, run) => clock.after(delay, whileAlive(run)) },
      http: whileAlive(config => phone.http(config)),
      storage: memoryStorage(phone.hardware, access),
      secrets: memoryKeychain(phone.hardware, access),
      files: memoryFiles(phone.hardware, access),
      connected: heard(phone.connected),
      foreground: heard(phone.foreground),
      location: { locate: never },
      push: { ...phone.push, show: whileAlive(show), schedule: whileAlive(schedule) },
    };
  }

  const phone = {
    hardware: newHardware(),
    connected: createSignal(true),
    foreground: createSignal(true),
    push: recordingPush(),
    http: config => (phone.connected.get() ? http(config) : Promise.reject(new Error('Offline'))),
    onDiskAccess: () => undefined,

    get workspace() {
      return phone.runtime.account.workspace.get();
    },
    get queue() {
      return phone.workspace.store.getState().queue;
    },
    /** The case as a screen would show it. */
    view: id => phone.workspace.selectCases(phone.workspace.store.getState()).get(id)?.record,
    /** The bytes that a screen would show for a photo. */
    async look(photo, size) {
      const uri = await phone.workspace.photos.uriOf(photo, size);
      return phone.hardware.files.get(uri.replace(`file:///${phone.hardware.appFolder}/`, ''));
    },
    /** The storage keys and file paths that start with this text. */
    storedUnder: prefix =>
      [...phone.hardware.values.keys(), ...phone.hardware.files.keys()].filter(name =>
        name.startsWith(prefix),
      ),

    kill() {
      process.isAlive = false;
    },
    /** The app dies just before this many more writes would have landed. */
    killAtWrite(count) {
      process.writesToLive = count;
    },
    /** Between any two launches the system empties the temporary folder and moves the app's. */
    async launch() {
      phone.kill();
      phone.hardware.temporaryFiles.clear();
      phone.hardware.appFolder = randomUUID();
      process = { isAlive: true, writesToLive: Infinity };
      phone.device = deviceFor(process);
      phone.runtime = await runtimeOf(phone.device);
    },
    reinstall() {
      phone.hardware = { ...newHardware(), keychain: phone.hardware.keychain };
      return phone.launch();
    },
    async shutDown() {
      await phone.runtime.account.close();
      phone.kill();
    },
    signIn: (email, password) => phone.runtime.account.signIn({ serverUrl, email, password }),

    save: (id, op, payload) =>
      phone.workspace.work.save(phone.view(id), updatedAt => [
        { op, payload: { ...payload, updatedAt } },
      ]),

    async takePhoto(caseId, bytes, fields = {}) {
      const [id, uri] = [randomUUID(), `file:///tmp/${randomUUID()}.jpg`];
      phone.hardware.temporaryFiles.set(uri, bytes);
      const picture = { uri, width: 64, height: 48 };
      const takenAt = toInstant(phone.workspace.now());
      const photo = { id, picture, source: 'camera', takenAt, annotations: [], ...fields };
      await phone.workspace.work.addPhotos(phone.view(caseId), [photo]);
      return photo.id;
    },
  };
  return phone;
}
