import pLimit from 'p-limit';
import { caseSchema, type Case } from '../../domain/schemas/case';
import { casesForgotten, casesReceived } from '../redux/cases/slice';
import { setAside } from '../redux/queue/slice';
import type { SyncContext } from './context';
import { workMissingFrom } from './lostWork';
import type { PhotoCache } from './photoCache';

function readCase(text: string | null) {
  try {
    return [caseSchema.parse(JSON.parse(text ?? ''))];
  } catch {
    // Only a copy: the next sync fetches it again.
    return [];
  }
}

/** The server's copies of cases, in the store and on disk at one key each. */
export function createCaseShelf(context: SyncContext, photos: PhotoCache) {
  const { device, disk, places, store, actor } = context;
  const keyOf = (id: string) => places.keys.cases + id;
  const heldCopy = (id: string) => store.getState().cases[id];
  const inTurn = pLimit(1);

  /** Rejects unless the work is safely under "Not sent", so the copy that holds it stays. */
  async function rescue(id: string, fresh: Case | undefined) {
    const held = heldCopy(id);
    const lost = held && actor.role === 'technician' ? workMissingFrom(fresh, held, actor.id) : [];
    if (lost.length === 0) return;
    for (const photo of held?.photos ?? []) {
      const isLost = lost.some(entry => entry.op === 'addPhoto' && entry.payload.id === photo.id);
      const path = isLost && (await photos.heldPath(photo.objectKey, 'full'));
      if (path) await device.files.copy(path, places.unsentPhoto(photo.id));
    }
    store.dispatch(setAside(lost));
    await store.saveQueue();
  }

  async function receive(cases: Case[], outdated: readonly Case[]) {
    const accepted = cases.filter(fresh => {
      const held = heldCopy(fresh.id);
      return !held || fresh.rev > held.rev || outdated.includes(held);
    });
    if (accepted.length === 0) return;
    for (const fresh of accepted) await rescue(fresh.id, fresh);
    store.dispatch(casesReceived(accepted));
    const entries = accepted.map(fresh => [keyOf(fresh.id), JSON.stringify(fresh)]);
    // On a full disk the copy serves from memory, and uploads go on freeing space.
    await disk.write(Object.fromEntries(entries)).catch(() => undefined);
  }

  async function forget(ids: string[], afterRestore: boolean) {
    const held = ids.filter(heldCopy);
    if (held.length === 0) return;
    if (afterRestore) for (const id of held) await rescue(id, undefined);
    store.dispatch(casesForgotten(held));
    await disk.removeUnder(held.map(keyOf));
  }

  return {
    async load(): Promise<void> {
      const texts = await disk.read(await disk.keysUnder(places.keys.cases));
      store.dispatch(casesReceived(texts.flatMap(readCase)));
    },
    /** A lower revision never replaces a higher one, unless that copy is named as outdated. */
    receive: (cases: Case[], outdated: readonly Case[] = []) => inTurn(receive, cases, outdated),
    /** For the reply to a write, which must not bring back a case that has left meanwhile. */
    update: (fresh: Case) => inTurn(() => receive(heldCopy(fresh.id) ? [fresh] : [], [])),
    forget: (ids: string[], afterRestore = false) => inTurn(forget, ids, afterRestore),
    settled: () => inTurn(() => undefined),
  };
}

export type CaseShelf = ReturnType<typeof createCaseShelf>;
