export interface Clock {
  /** The device's own time, which may be wrong. */
  now: () => number;
  /** Returns a function that cancels the timer. */
  after: (delayMs: number, callback: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
