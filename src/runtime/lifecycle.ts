import { reachabilityChanged } from '../redux/activity/slice';
import type { SyncContext } from '../sync/context';
import type { Poller } from '../sync/poller';
import type { Sender } from '../sync/sender';

/** Runs the sender and the poller in step with the network and with the app being in front. */
export function createLifecycle(
  { device, store }: SyncContext,
  sender: Sender,
  poller: Poller,
  onBackground: () => void,
) {
  let subscriptions: (() => void)[] = [];

  function resume() {
    store.dispatch(reachabilityChanged(device.connected.get()));
    sender.sendNow();
    poller.restart();
  }

  function onForegroundChange() {
    if (device.foreground.get()) return resume();
    poller.stop();
    onBackground();
  }

  return {
    start(): void {
      if (subscriptions.length > 0) return;
      subscriptions = [
        device.connected.subscribe(resume),
        device.foreground.subscribe(onForegroundChange),
      ];
      resume();
      sender.start();
    },

    /** Resolves when nothing is in flight. */
    stop(): Promise<void> {
      for (const unsubscribe of subscriptions) unsubscribe();
      poller.stop();
      return sender.stop();
    },
  };
}
