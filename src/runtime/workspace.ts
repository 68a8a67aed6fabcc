import type { i18n } from 'i18next';
import type { User } from '../../domain/schemas/user';
import { tokensOf } from '../api/auth/tokens';
import { createHttpClient } from '../api/httpClient';
import { openQueryCache } from '../api/queryCache';
import type { CoreDevice } from '../device';
import { reachabilityChanged } from '../redux/activity/slice';
import type { Disk } from '../redux/disk';
import { openUserStore } from '../redux/userStore';
import { createAlertRelay } from '../sync/alertRelay';
import { createCaseDownload } from '../sync/caseDownload';
import { createCaseShelf } from '../sync/caseShelf';
import { createCatchUp } from '../sync/catchUp';
import { createDelivery } from '../sync/delivery';
import { createPhotoCache } from '../sync/photoCache';
import { placesFor } from '../sync/places';
import { createPoller } from '../sync/poller';
import { removeStrayPhotos } from '../sync/removal';
import { createWorkingCasesSelector } from '../sync/replay';
import { createSender } from '../sync/sender';
import { createSiteWork } from '../sync/siteWork';
import { createLifecycle } from './lifecycle';
import { createSessionEnd } from './sessionEnd';
import { openWriteGate } from './writeGate';

interface Options {
  device: CoreDevice;
  disk: Disk;
  translations: i18n;
  serverUrl: string;
  user: User;
  onUser(user: User): void;
  onSessionEnd(code: string): void;
}

/** Everything that belongs to one user of one server, built at sign-in and torn down whole. */
export async function openWorkspace(options: Options) {
  const { translations, serverUrl, user, onUser, onSessionEnd } = options;
  const { device, disk, shut } = openWriteGate(options.device, options.disk);
  const places = placesFor(serverUrl, user.id);
  const store = await openUserStore(disk, places.keys);
  const queries = await openQueryCache(disk, places.keys.queries, device.clock);
  const onReachability = (isReachable: boolean) =>
    store.dispatch(reachabilityChanged(isReachable && device.connected.get()));
  const link = { device, serverUrl, language: () => translations.language };
  const http = createHttpClient(link, tokensOf(device.secrets, places.owner), {
    onSessionEnd: code => sessionEnd.begin(code),
    onReachability,
  });
  const now = () => device.clock.now() + store.getState().link.clockOffset;
  const context = { device, disk, places, store, http, actor: user, now };

  const selectCases = createWorkingCasesSelector(user);
  const photos = createPhotoCache(context);
  const shelf = createCaseShelf(context, photos);
  const sender = createSender(context, createDelivery(context, shelf, photos));
  const work = createSiteWork(context, sender, selectCases);
  const download = createCaseDownload(context, shelf, photos);
  const alerts = createAlertRelay(context, selectCases, translations.t);
  const catchUp = createCatchUp(context, queries.client, download, alerts);
  const poller = createPoller(context, {
    onRecovery: sender.sendNow,
    async onState(state) {
      onUser(state.user);
      // A new role gets a new workspace.
      if (state.user.role === user.role) await catchUp.apply(state);
    },
  });
  const sessionEnd = createSessionEnd(context, link, shelf, onSessionEnd);
  const lifecycle = createLifecycle(context, sender, poller, saveEverything);

  /** For when the system may end the app at any moment. */
  function saveEverything() {
    queries.save();
    return Promise.all([shelf.flush(), store.flush(), alerts.scheduleReminders()]);
  }

  await Promise.all([shelf.load(), removeStrayPhotos(context).catch(() => undefined)]).catch(
    (error: unknown) => shut().then(() => Promise.reject(error)),
  );

  return {
    ...context,
    queries: queries.client,
    selectCases,
    photos,
    shelf,
    download,
    work,
    start: lifecycle.start,

    /** Sends what is waiting and fetches what has changed, now. */
    refresh(): Promise<void> {
      catchUp.reset();
      sender.sendNow();
      return poller.syncNow();
    },

    /** Resolves when no upload or thumbnail is on its way, and what they changed is on disk. */
    async idle(): Promise<void> {
      await Promise.all([sender.idle(), download.keepThumbnails()]);
      await saveEverything();
    },

    async close(): Promise<void> {
      const stopped = lifecycle.stop();
      sessionEnd.stop();
      http.close();
      queries.close();
      await Promise.all([stopped, work.settled()]);
      await Promise.all([shelf.flush(), store.flush()]);
      await shut();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
