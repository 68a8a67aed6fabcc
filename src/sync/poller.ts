import { clamp } from '../../domain/clamp';
import { SECOND } from '../../domain/dates';
import { POLL_HOLD, type SyncState } from '../../domain/schemas/sync';
import { getSyncState } from '../api/sync/requests';
import { linkUpdated } from '../redux/link/slice';
import type { SyncContext } from './context';

// Lets a burst of changes arrive as one.
const REST_BETWEEN_POLLS = SECOND / 4;

interface PollObserver {
  onState(state: SyncState): Promise<void>;
  /** The server has answered a poll after failing to. */
  onRecovery(): void;
}

/** Keeps one long poll open while the app is in front and has a network. */
export function createPoller({ device, store, http }: SyncContext, observer: PollObserver) {
  let current: AbortController | undefined;
  let wasFailing = false;

  async function poll(since?: string, signal?: AbortSignal) {
    const sentAt = device.clock.now();
    const state = await getSyncState(http, since, signal).catch((error: unknown) => {
      if (!signal?.aborted) wasFailing = true;
      throw error;
    });
    if (wasFailing) observer.onRecovery();
    wasFailing = false;
    // The server read its clock between sending and now. Move only as far as that proves.
    const serverTime = Date.parse(state.serverTime);
    const { clockOffset: known } = store.getState().link;
    const clockOffset = clamp(known, serverTime - device.clock.now(), serverTime - sentAt);
    store.dispatch(linkUpdated({ clockOffset, unread: state.unread }));
    await observer.onState(state);
    return state.token;
  }

  async function keepPolling(signal: AbortSignal) {
    let since: string | undefined;
    let failures = 0;
    let cancelRest: (() => void) | undefined;
    signal.addEventListener('abort', () => cancelRest?.());
    while (!signal.aborted) {
      since = await poll(since, signal).catch(() => undefined);
      failures = since ? 0 : failures + 1;
      const rest = since ? REST_BETWEEN_POLLS : Math.min(POLL_HOLD, SECOND * 2 ** failures);
      if (signal.aborted) return;
      await new Promise<void>(resolve => (cancelRest = device.clock.after(rest, resolve)));
    }
  }

  const stop = () => current?.abort();

  return {
    /** Asks for the present state once, without waiting for a change. */
    syncNow: async (): Promise<void> => void (await poll()),
    stop,
    restart() {
      stop();
      if (!device.connected.get() || !device.foreground.get()) return;
      current = new AbortController();
      void keepPolling(current.signal);
    },
  };
}

export type Poller = ReturnType<typeof createPoller>;
