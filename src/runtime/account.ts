import type { i18n } from 'i18next';
import pLimit from 'p-limit';
import type { PasswordChange, User } from '../../domain/schemas/user';
import { postPassword, postSignIn, postSignOut } from '../api/auth/requests';
import { tokensOf } from '../api/auth/tokens';
import { localFailure } from '../api/failure';
import type { CoreDevice } from '../device';
import { createSignal } from '../signal';
import type { AppStore } from '../redux/appStore';
import type { Disk } from '../redux/disk';
import { signedIn, signedOut, userChanged } from '../redux/session/slice';
import { placesFor, SAVED_FOLDER, SAVED_KEYS } from '../sync/places';
import { openWorkspace, type Workspace } from './workspace';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

/** Signing in and out, and the workspace of whoever is signed in. */
export function createAccount(device: CoreDevice, disk: Disk, store: AppStore, translations: i18n) {
  const workspace = createSignal<Workspace | null>(null);
  const inTurn = pLimit(1);

  /** Unsent work lives under other keys and folders, and stays for its author's return. */
  const wipeSavedData = () =>
    Promise.allSettled([
      disk.removeUnder([SAVED_KEYS]),
      device.files.remove(SAVED_FOLDER),
      device.push.clear(),
    ]);

  const wipeTokens = () =>
    Promise.allSettled([device.secrets.remove('refresh'), device.secrets.remove('access')]);

  const tokensFor = (serverUrl: string, user: User) =>
    tokensOf(device.secrets, placesFor(serverUrl, user.id).owner);

  async function closeWorkspace() {
    const closing = workspace.get();
    workspace.set(null);
    await closing?.close();
  }

  async function endSession(reason: string | null) {
    store.dispatch(signedOut(reason));
    await Promise.all([closeWorkspace(), store.flush()]);
    await Promise.all([wipeTokens(), wipeSavedData()]);
    // On a full disk, only the wipe has made room for this.
    await store.flush();
  }

  async function adoptUser(current: Workspace, user: User) {
    if (user.role === current.actor.role) {
      store.dispatch(userChanged(user));
      await store.flush();
      return current.start();
    }
    // What was saved under one role goes before the other is stored, which may not read it.
    await closeWorkspace();
    await wipeSavedData();
    await enter(store.getState().session.serverUrl, user).catch(() => endSession(null));
  }

  /** Runs in turn, and not at all if that workspace has been closed by then. */
  const whileIn = (current: Workspace, step: () => Promise<void>) =>
    inTurn(() => (workspace.get() === current ? step() : undefined));

  async function enter(serverUrl: string, user: User) {
    const opened: Workspace = await openWorkspace({
      device,
      disk,
      translations,
      serverUrl,
      user,
      onUser: fresh => void whileIn(opened, () => adoptUser(opened, fresh)),
      onSessionEnd: code => void whileIn(opened, () => endSession(code)),
    });
    if (device.build.audience === 'office' && user.role !== 'admin') {
      await postSignOut(opened.http).catch(() => undefined);
      await opened.close();
      return endSession('use_phone');
    }
    store.dispatch(signedIn({ serverUrl, user }));
    await store.flush();
    workspace.set(opened);
    if (!user.mustChangePassword) opened.start();
  }

  return {
    workspace,

    /**
     * Picks up the stored session without touching the network. It takes both halves: tokens alone
     * are left over from an earlier install, and a session alone from a sign-out on a full disk.
     */
    resume: () =>
      inTurn(async () => {
        const { serverUrl, user, endedBecause } = store.getState().session;
        if (!user) return endSession(endedBecause);
        const isSignedOut = await tokensFor(serverUrl, user)
          .get('refresh')
          .then(
            token => token === null,
            () => false,
          );
        await (isSignedOut ? endSession(null) : enter(serverUrl, user));
      }),

    signIn: ({ serverUrl, ...credentials }: Credentials) =>
      inTurn(async () => {
        const link = { device, serverUrl, language: () => translations.language };
        const { user, accessToken, refreshToken } = await postSignIn(link, credentials);
        if (workspace.get()) await endSession(null);
        try {
          const tokens = tokensFor(serverUrl, user);
          await tokens.set('refresh', refreshToken);
          await tokens.set('access', accessToken);
          await enter(serverUrl, user);
        } catch {
          throw localFailure('not_saved');
        }
      }),

    async changePassword(current: Workspace, change: PasswordChange, key: string): Promise<void> {
      const { user } = await postPassword(current.http, change, key);
      await whileIn(current, () => adoptUser(current, user));
    },

    signOut: () =>
      inTurn(async () => {
        const current = workspace.get();
        if (current) await postSignOut(current.http).catch(() => undefined);
        await endSession(null);
      }),

    close: () => inTurn(closeWorkspace),
  };
}
