/** Somewhere that a browser can keep values by key. */
export interface Table<Value> {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export function memoryTable<Value>(): Table<Value> {
  const values = new Map<string, Value>();
  return {
    keys: async () => [...values.keys()],
    getMany: async keys => keys.map(key => values.get(key)),
    setMany: async entries => entries.forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** Survives a reload, and ends with the tab. */
export const sessionTable = (prefix: string): Table<string> => ({
  keys: async () =>
    Object.keys(sessionStorage).flatMap(key =>
      key.startsWith(prefix) ? key.slice(prefix.length) : [],
    ),
  getMany: async keys => keys.map(key => sessionStorage.getItem(prefix + key) ?? undefined),
  setMany: async entries =>
    entries.forEach(([key, value]) => sessionStorage.setItem(prefix + key, value)),
  removeMany: async keys => keys.forEach(key => sessionStorage.removeItem(prefix + key)),
});
