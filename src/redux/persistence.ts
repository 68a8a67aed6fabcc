import type { Reducer, Store } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import { v4 as newId } from 'uuid';
import type { Disk } from './disk';

const STORED_FORMAT = 1;

// Bookkeeping may reach the disk this late, since losing it only costs a harmless resend.
const LAZY_WRITE_DELAY_MS = 500;

export interface SavedSlice<State> {
  reducer: Reducer<State>;
  /** Rejects unless the latest state is on disk. redux-persist neither reports nor retries that. */
  written(): Promise<void>;
}

/**
 * redux-persist starts empty after a failed read and then overwrites what was stored. So the read
 * happens here first, and a failure rejects before any reducer exists that could write.
 */
export async function loadSlice<State>(
  disk: Disk,
  key: string,
  reducer: Reducer<State>,
  revive: (stored: unknown) => State,
): Promise<SavedSlice<State>> {
  const [text = null] = await disk.read([key]);
  let lastWrite = Promise.resolve();
  let unwritten: string | undefined;

  function write(value: string) {
    const attempt = disk.write({ [key]: value });
    lastWrite = attempt;
    unwritten = undefined;
    return attempt.catch(() => {
      if (lastWrite === attempt) unwritten = value;
    });
  }

  function written() {
    if (unwritten !== undefined) void write(unwritten);
    return lastWrite;
  }

  const config = {
    key,
    keyPrefix: '',
    version: STORED_FORMAT,
    timeout: 0,
    throttle: LAZY_WRITE_DELAY_MS,
    storage: {
      getItem: async () => text,
      setItem: (_key: string, value: string) => write(value),
      removeItem: () => disk.removeUnder([key]),
    },
  };
  const stored = await getStoredState(config).catch(() =>
    disk.write({ [`${key}:unreadable:${newId()}`]: text ?? '' }),
  );
  const revived = {
    ...revive(stored ?? {}),
    _persist: { version: STORED_FORMAT, rehydrated: true },
  };
  const persisted = persistReducer({ ...config, getStoredState: async () => revived }, reducer);
  return { reducer: persisted as unknown as Reducer<State>, written };
}

export interface Persistence {
  /** Writes what is not yet on disk, now. It never rejects. */
  flush(): Promise<unknown>;
}

export function startPersisting(
  store: Store,
  slices: Pick<SavedSlice<unknown>, 'written'>[],
): Promise<Persistence> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({
        flush() {
          void persistor.flush();
          return Promise.allSettled(slices.map(slice => slice.written()));
        },
      }),
    );
  });
}
