/** A value that can be read now and watched. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

export interface WritableSignal<Value> extends Signal<Value> {
  set: (value: Value) => void;
}

export function createSignal<Value>(initial: Value): WritableSignal<Value> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
