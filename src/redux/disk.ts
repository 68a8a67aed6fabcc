import pLimit from 'p-limit';
import type { KeyValueStore } from '../device/storage';

// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 400_000;

/** Text of any size by key. Operations run in the order in which they were asked for. */
export interface Disk {
  read(keys: string[]): Promise<(string | null)[]>;
  /** Writes all of the entries or none. */
  write(entries: Record<string, string>): Promise<void>;
  keysUnder(prefix: string): Promise<string[]>;
  removeUnder(prefixes: string[]): Promise<void>;
}

function split(text: string) {
  const chunks = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    // Half of a character such as 𨋢 would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

const tailKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${key}#${index + 1}`);

/** The stored form of a value: `<number of tails>|<first chunk>`, with tails at `<key>#1` and on. */
export function createDisk(store: KeyValueStore): Disk {
  const inTurn = pLimit(1);
  const tailCounts = new Map<string, number>();

  async function join(key: string, head: string | null = null) {
    const counted = head && /^(\d{1,4})\|/.exec(head);
    if (!counted) return head;
    tailCounts.set(key, Number(counted[1]));
    const keys = tailKeys(key, Number(counted[1]));
    const tails = keys.length > 0 ? await store.getMany(keys) : {};
    return head.slice(counted[0].length) + keys.map(each => tails[each]).join('');
  }

  async function write(entries: Record<string, string>) {
    const stored: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [key, text] of Object.entries(entries)) {
      const [first = '', ...tails] = split(text);
      stored[key] = `${tails.length}|${first}`;
      // Tails that a longer value left behind are emptied in the same transaction.
      const keys = tailKeys(key, Math.max(tails.length, tailCounts.get(key) ?? 0));
      keys.forEach((each, index) => (stored[each] = tails[index] ?? ''));
      counts.set(key, tails.length);
    }
    await store.setMany(stored);
    counts.forEach((count, key) => tailCounts.set(key, count));
  }

  const keysMatching = async (prefixes: string[]) =>
    (await store.getAllKeys()).filter(key => prefixes.some(prefix => key.startsWith(prefix)));

  return {
    read: keys =>
      inTurn(async () => {
        const heads = keys.length > 0 ? await store.getMany(keys) : {};
        return Promise.all(keys.map(key => join(key, heads[key])));
      }),
    write: entries => inTurn(write, entries),
    keysUnder: prefix =>
      inTurn(async () => (await keysMatching([prefix])).filter(key => !key.includes('#'))),
    removeUnder: prefixes => inTurn(async () => store.removeMany(await keysMatching(prefixes))),
  };
}
