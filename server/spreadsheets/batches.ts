import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 250;

/** A long list in short runs, with a turn for other requests after each. */
export async function* inBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await nextTurn();
  }
}
