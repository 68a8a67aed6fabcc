import type { i18n } from 'i18next';
import type { SyncState } from '../../domain/schemas/sync';
import type { User } from '../../domain/schemas/user';
import { tokensOf } from '../api/auth/tokens';
import { createHttpClient } from '../api/httpClient';
import { openQueryCache, STALE_ON } from '../api/queryCache';
import type { CoreDevice } from '../device';
import { reachabilityChanged } from '../redux/activity/slice';
import type { Disk } from '../redux/disk';
import { openUserStore } from '../redux/userStore';
import { createAlertRelay } from '../sync/alertRelay';
import { createCaseDownload } from '../sync/caseDownload';
import { createCaseShelf } from '../sync/caseShelf';
import { createDelivery } from '../sync/delivery';
import { createPhotoCache } from '../sync/photoCache';
import { placesFor } from '../sync/places';
import { createPoller } from '../sync/poller';
import { createWorkingCasesSelector } from '../sync/replay';
import { createSender } from '../sync/sender';
import { createSiteWork } from '../sync/siteWork';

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
  const { device, disk, translations, serverUrl, user, onUser, onSessionEnd } = options;
  const places = placesFor(serverUrl, user.id);
  const store = await openUserStore(disk, places.keys);
  const queries = await openQueryCache(disk, places.keys.queries, device.clock);
  const onReachability = (isReachable: boolean) =>
    store.dispatch(reachabilityChanged(isReachable && device.connected.get()));
  const http = createHttpClient(
    { device, serverUrl, language: () => translations.language },
    tokensOf(device.secrets, places.owner),
    { onSessionEnd, onReachability },
  );
  const now = () => device.clock.now() + store.getState().link.clockOffset;
  const context = { device, disk, places, store, http, actor: user, now };

  const selectCases = createWorkingCasesSelector(user);
  const photos = createPhotoCache(context);
  const shelf = createCaseShelf(context, photos);
  const sender = createSender(context, createDelivery(context, shelf, photos), shelf);
  const download = createCaseDownload(context, shelf, photos);
  const alerts = createAlertRelay(context, selectCases, translations.t);
  const poller = createPoller(context, applyState);
  await shelf.load().catch((error: unknown) => store.stop().then(() => Promise.reject(error)));

  let applied: SyncState | undefined;
  let subscriptions: (() => void)[] = [];

  async function applyState(state: SyncState) {
    onUser(state.user);
    const refetch = (key: string, isStale: boolean) =>
      queries.client.invalidateQueries({
        queryKey: [key],
        predicate: query => isStale || query.state.status === 'error',
      });
    const hasNewAlerts = state.alertsToken !== applied?.alertsToken;
    await Promise.all([
      refetch(STALE_ON.change, state.token !== applied?.token),
      refetch(STALE_ON.alert, hasNewAlerts || state.cases.length !== applied?.cases.length),
      download.reconcile(state),
    ]);
    if (hasNewAlerts && state.unread > 0) await alerts.relay();
    if (subscriptions.length === 0) return;
    applied = state;
    void alerts.register();
    void download.keepThumbnails();
    await alerts.scheduleReminders();
  }

  function resume() {
    onReachability(true);
    sender.sendNow();
    poller.restart();
  }

  function onForegroundChange() {
    if (device.foreground.get()) return resume();
    // The system may end the app at any moment from here on.
    poller.stop();
    queries.save();
    void store.flush();
    void alerts.scheduleReminders();
  }

  return {
    ...context,
    queries: queries.client,
    selectCases,
    photos,
    shelf,
    download,
    work: createSiteWork(context, sender, selectCases),

    start(): void {
      if (subscriptions.length > 0) return;
      subscriptions = [
        device.connected.subscribe(resume),
        device.foreground.subscribe(onForegroundChange),
      ];
      sender.start();
      resume();
    },

    /** Sends what is waiting and fetches what has changed, now. */
    refresh(): Promise<void> {
      applied = undefined;
      sender.sendNow();
      return poller.syncNow();
    },

    /** Resolves when no upload or thumbnail is on its way. */
    idle: async (): Promise<void> =>
      void (await Promise.all([sender.idle(), download.keepThumbnails()])),

    async close(): Promise<void> {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      const stopped = sender.stop();
      poller.stop();
      http.close();
      queries.close();
      await Promise.all([stopped, shelf.settled(), alerts.settled()]);
      await store.stop();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
