import { setImmediate as nextTurn } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';
import { HOUR } from '../../domain/dates';

/** A Monday, at 10:00 in Hong Kong. */
export const START = Date.parse('2026-03-02T02:00:00Z');

export const never = () => new Promise(() => undefined);

/**
 * Time that moves only when asked. Of the globals it replaces just `setInterval`, which
 * redux-persist writes by, so a real server can run beside it.
 */
export function controlTime() {
  const timers = FakeTimers.install({
    now: START,
    toFake: ['setInterval', 'clearInterval'],
    shouldClearNativeTimers: true,
  });
  const realWork = new Set();

  const time = {
    now: () => timers.now,
    after(delay, callback) {
      const timer = timers.setTimeout(callback, delay);
      return () => timers.clearTimeout(timer);
    },
    sleep: delay => new Promise(resolve => time.after(delay, resolve)),

    /** Runs time until the promise settles, and then whatever else can happen without waiting. */
    async until(promise, limit = HOUR) {
      const deadline = timers.now + limit;
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      for (;;) {
        await nextTurn();
        if (realWork.size > 0) await Promise.allSettled(realWork);
        else if (isSettled) return promise;
        else if (timers.countTimers() === 0 || timers.now > deadline) throw new Error('It hangs');
        else timers.next();
      }
    },
    pass: delay => time.until(time.sleep(delay), delay),

    standStillFor(promise) {
      realWork.add(promise);
      return promise.finally(() => realWork.delete(promise));
    },
    restore: () => timers.uninstall(),
  };
  return time;
}
