import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { by } from '../../../domain/order';
import { entrySchema, UNTRIED, type QueueEntry } from './entry';

export interface QueueState {
  /** Waiting to be sent, oldest first. */
  entries: QueueEntry[];
  /** Work that the server will not take, kept for its author to share, resend or discard. */
  notSent: QueueEntry[];
  /** Stored entries that this version cannot read. They are never thrown away. */
  unreadable: unknown[];
}

const storedList = z.preprocess(list => [list ?? []].flat(), z.array(z.unknown()));

export function reviveQueue(stored: unknown): QueueState {
  const lists = stored as Record<keyof QueueState, unknown>;
  const unreadable = storedList.parse(lists.unreadable);
  const readable = (list: unknown) =>
    storedList.parse(list).flatMap(each => {
      const { data } = entrySchema.safeParse(each);
      if (!data) unreadable.push(each);
      return data ?? [];
    });
  return { entries: readable(lists.entries), notSent: readable(lists.notSent), unreadable };
}

type Ids = PayloadAction<string[]>;
type Fault = Pick<QueueEntry, 'errorCode' | 'lastError'>;

// Reading through the draft would wrap every entry of a long queue in a proxy.
function partition(draft: QueueEntry[], ids: string[]) {
  const chosen = new Set(ids);
  const all = original(draft) ?? draft;
  return [
    all.filter(each => chosen.has(each.id)),
    all.filter(each => !chosen.has(each.id)),
  ] as const;
}

function draftOf({ entries }: QueueState, id: string) {
  return entries[(original(entries) ?? entries).findIndex(entry => entry.id === id)];
}

const inQueueOrder = by<QueueEntry>(entry => entry.queuedAt);

export const queueSlice = createSlice({
  name: 'queue',
  initialState: reviveQueue({}),
  reducers: {
    queued(state, { payload }: PayloadAction<QueueEntry[]>) {
      state.entries.push(...payload);
    },
    located(state, { payload }: PayloadAction<{ id: string; location: object }>) {
      const entry = draftOf(state, payload.id);
      if (entry) Object.assign(entry.payload, payload.location);
    },
    attemptFailed(state, { payload }: PayloadAction<Fault & Pick<QueueEntry, 'id' | 'refused'>>) {
      const entry = draftOf(state, payload.id);
      if (entry) Object.assign(entry, payload, { attempts: entry.attempts + 1 });
    },
    retried(state, { payload }: Ids) {
      for (const entry of state.entries) if (payload.includes(entry.id)) entry.refused = false;
    },
    removed(state, { payload }: Ids) {
      state.entries = partition(state.entries, payload)[1];
      const [gone, kept] = partition(state.notSent, payload);
      if (gone.length > 0) state.notSent = kept;
    },
    replaced(state, { payload }: PayloadAction<{ older: QueueEntry; newer: QueueEntry }>) {
      const others = partition(state.entries, [payload.newer.id])[1];
      state.entries = others.map(each => (each.id === payload.older.id ? payload.newer : each));
    },
    unlinked(state, { payload: itemIds }: Ids) {
      for (const { payload } of [...state.entries, ...state.notSent]) {
        if ('itemId' in payload && itemIds.includes(payload.itemId ?? '')) delete payload.itemId;
      }
    },
    setAside(state, { payload }: PayloadAction<QueueEntry[]>) {
      const ids = payload.map(entry => entry.id);
      state.entries = partition(state.entries, ids)[1];
      state.notSent = [...partition(state.notSent, ids)[1], ...payload].sort(inQueueOrder);
    },
    requeued(state, { payload }: Ids) {
      const [chosen, kept] = partition(state.notSent, payload);
      const again = chosen.map(entry => ({ ...entry, ...UNTRIED }));
      state.notSent = kept;
      // In front, because they are older than anything queued since. Submit waits for it all.
      state.entries.unshift(...again.filter(entry => entry.op !== 'submit'));
      state.entries.push(...again.filter(entry => entry.op === 'submit'));
    },
  },
});

export const {
  queued,
  located,
  attemptFailed,
  retried,
  removed,
  replaced,
  unlinked,
  setAside,
  requeued,
} = queueSlice.actions;
