import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { caseSchema, type Case } from '../../domain/schemas/case';
import { casesForgotten, casesReceived } from '../redux/cases/slice';
import { setAside } from '../redux/queue/slice';
import type { SyncContext } from './context';
import { workMissingFrom } from './lostWork';
import type { PhotoCache } from './photoCache';
import { dropEntries, photoIdsOf } from './removal';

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
  // Records that have not changed stay the same objects, so that screens need not redraw them.
  const keepingIdentity = (fresh: Case) => ({ ...replaceEqualDeep(heldCopy(fresh.id), fresh) });
  const inTurn = pLimit(1);
  /** Cases whose copy on disk is behind the store's. */
  const unsaved = new Set<string>();

  /** On a full disk the copies serve from memory, and are written at the next chance. */
  async function flush() {
    const gone = [...unsaved].filter(id => !heldCopy(id));
    const copies = [...unsaved]
      .filter(heldCopy)
      .map(id => [keyOf(id), JSON.stringify(heldCopy(id))]);
    try {
      if (gone.length > 0) await disk.removeUnder(gone.map(keyOf));
      if (copies.length > 0) await disk.write(Object.fromEntries(copies));
    } catch {
      return false;
    }
    unsaved.clear();
    return true;
  }

  /** Rejects unless the work is safely under "Not sent", so the copy that holds it stays. */
  async function rescue(id: string, fresh: Case | undefined) {
    const held = heldCopy(id);
    if (!held || actor.role !== 'technician') return;
    const lost = workMissingFrom(fresh, held, store.getState().queue.entries, actor);
    if (lost.length === 0) return;
    for (const photo of held.photos) {
      const isLost = photoIdsOf(lost).includes(photo.id);
      const path = isLost && (await photos.heldPath(photo.objectKey, 'full'));
      if (path) await device.files.copy(path, places.unsentPhoto(photo.id));
    }
    store.dispatch(setAside(lost));
    await store.saveQueue();
  }

  /** Work rescued with no server copy to compare may turn out to be in the backup after all. */
  function dropWhatSurvived(cases: Case[]) {
    const lines = new Set(cases.flatMap(record => record.history.map(line => line.id)));
    return dropEntries(
      context,
      store.getState().queue.notSent.filter(entry => lines.has(entry.id)),
    );
  }

  async function receive(cases: Case[], outdated: readonly Case[]) {
    const accepted = cases.filter(fresh => {
      const held = heldCopy(fresh.id);
      return !held || fresh.rev > held.rev || outdated.includes(held);
    });
    if (accepted.length === 0) return;
    for (const fresh of accepted) await rescue(fresh.id, fresh);
    await dropWhatSurvived(accepted);
    store.dispatch(casesReceived(accepted.map(keepingIdentity)));
    for (const { id } of accepted) unsaved.add(id);
    await flush();
  }

  async function forget(ids: string[], afterRestore: boolean) {
    const held = ids.filter(heldCopy);
    if (held.length === 0) return;
    if (afterRestore) for (const id of held) await rescue(id, undefined);
    store.dispatch(casesForgotten(held));
    for (const id of held) unsaved.add(id);
    await flush();
  }

  return {
    async load(): Promise<void> {
      const keys = await disk.keysUnder(places.keys.cases);
      store.dispatch(casesReceived((await disk.read(keys)).flatMap(readCase)));
      const ids = keys.map(key => key.slice(places.keys.cases.length));
      for (const id of ids) if (!heldCopy(id)) unsaved.add(id);
    },
    /** A lower revision never replaces a higher one, unless that copy is named as outdated. */
    receive: (cases: Case[], outdated: readonly Case[] = []) => inTurn(receive, cases, outdated),
    /** For the reply to a write, which must not bring back a case that has left meanwhile. */
    update: (fresh: Case) => inTurn(() => receive(heldCopy(fresh.id) ? [fresh] : [], [])),
    forget: (ids: string[], afterRestore = false) => inTurn(forget, ids, afterRestore),
    /** Resolves with whether the disk now holds what the store does. */
    flush: () => inTurn(flush),
  };
}

export type CaseShelf = ReturnType<typeof createCaseShelf>;
