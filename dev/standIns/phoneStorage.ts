import { createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';
import type { Table } from '../../web/device/tables';

const hold = (name: string, options: LockOptions) =>
  new Promise<boolean>(resolve => {
    navigator.locks
      .request(name, options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });

/** Each open tab is a phone of its own. A reload, or a new tab after closing, is the same phone again. */
async function claimPhone() {
  const previous = sessionStorage.getItem('phone');
  if (previous && (await hold(previous, { signal: AbortSignal.timeout(3000) }))) return previous;
  for (let number = 1; ; number += 1) {
    const name = `phone-${number}`;
    sessionStorage.setItem('phone', name);
    if (await hold(name, { ifAvailable: true })) return name;
  }
}

function lastingTable<Value>(name: string): Table<Value> {
  const store = createStore(name, 'entries');
  return {
    keys: () => keys<string>(store),
    getMany: wanted => getMany<Value>(wanted, store),
    setMany: entries =>
      store('readwrite', values => {
        for (const [key, value] of entries) values.put(value, key);
        // Like a phone's storage, it finishes the write without waiting for the app's thread.
        values.transaction.commit();
        return promisifyRequest(values.transaction);
      }),
    removeMany: unwanted => delMany(unwanted, store),
  };
}

export async function openPhoneStorage() {
  const phone = await claimPhone();
  return {
    values: lastingTable<string>(`${phone}-values`),
    secrets: lastingTable<string>(`${phone}-keychain`),
    blobs: lastingTable<File>(`${phone}-files`),
  };
}
