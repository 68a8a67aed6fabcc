import { setImmediate } from 'node:timers/promises';
import type { Doc } from './draw';
import { BODY } from './theme';

/** A strip of the page's width that is never split. Sections are lists of these. */
export interface Block {
  height: number;
  draw(doc: Doc, top: number): void | Promise<void>;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepWithNext?: boolean;
  /** Drawn first when this block opens a page, such as its table's header. */
  continuation?: Block[];
}

function* keptTogether(blocks: Iterable<Block>) {
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (block.keepWithNext) continue;
    yield group;
    group = [];
  }
  yield group;
}

const heightOf = (group: Block[]) =>
  group.reduce((sum, { height, spaceBefore = 0 }) => sum + spaceBefore + height, 0);

export type Page = { block: Block; top: number }[];

/** Lets the server answer other requests, and ends the work if its client has gone. */
export async function giveWay(signal: AbortSignal): Promise<void> {
  await setImmediate();
  signal.throwIfAborted();
}

/** Places every block before any is drawn, so that each page can be finished knowing the total. */
export async function paginate(blocks: Iterable<Block>, signal: AbortSignal): Promise<Page[]> {
  let page: Page = [];
  const pages = [page];
  let y = BODY.firstTop;
  for (const group of keptTogether(blocks)) {
    await giveWay(signal);
    if (y + heightOf(group) > BODY.bottom) {
      page = [];
      pages.push(page);
      group.unshift(...(group[0]?.continuation ?? []));
      y = BODY.top - (group[0]?.spaceBefore ?? 0);
    }
    for (const block of group) {
      const top = y + (block.spaceBefore ?? 0);
      page.push({ block, top });
      y = top + block.height;
    }
  }
  return pages;
}
