import { createSelector } from '@reduxjs/toolkit';
import { applyChange } from '../../domain/changes/applyChange';
import { Refusal } from '../../domain/errors';
import type { Case } from '../../domain/schemas/case';
import type { Actor } from '../../domain/schemas/user';
import type { QueueEntry } from '../redux/queue/entry';
import type { UserState } from '../redux/userStore';

/** A case as its user sees it: the server's last copy with their unsent work laid over it. */
export interface WorkingCase {
  record: Case;
  pending: QueueEntry[];
}

export type WorkingCases = ReadonlyMap<string, WorkingCase>;

/** Throws a `Refusal`, as the server would. */
export const applyEntry = (record: Case, entry: QueueEntry, actor: Actor): Case =>
  applyChange(record, entry, { actor, now: entry.queuedAt, newId: () => entry.id }).case;

export function replay(record: Case, entries: QueueEntry[], actor: Actor): Case {
  return entries.reduce((current, entry) => {
    // Refused input stays in sight, tagged as failed. A refused Submit must not look submitted.
    if (entry.refused && entry.op === 'submit') return current;
    try {
      return applyEntry(current, entry, actor);
    } catch (error) {
      if (error instanceof Refusal) return current;
      throw error;
    }
  }, record);
}

export function groupByCase(entries: QueueEntry[]): Map<string, QueueEntry[]> {
  const groups = new Map<string, QueueEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.caseId) ?? [];
    groups.set(entry.caseId, group);
    group.push(entry);
  }
  return groups;
}

/** An untouched case keeps its identity, and a new entry costs one step rather than a replay. */
export function createWorkingCasesSelector(actor: Actor) {
  const latest = new WeakMap<Case, WorkingCase>();

  function workingCopy(held: Case, pending: QueueEntry[] = []) {
    const known = latest.get(held);
    const start = known?.pending.every((entry, index) => entry === pending[index])
      ? known
      : { record: held, pending: [] };
    if (start === known && known.pending.length === pending.length) return known;
    const record = replay(start.record, pending.slice(start.pending.length), actor);
    const working = { record, pending };
    latest.set(held, working);
    return working;
  }

  return createSelector(
    [(state: UserState) => state.cases, (state: UserState) => state.queue.entries],
    (cases, entries): WorkingCases => {
      const groups = groupByCase(entries);
      return new Map(
        Object.values(cases).map(held => [held.id, workingCopy(held, groups.get(held.id))]),
      );
    },
  );
}

export type WorkingCasesSelector = ReturnType<typeof createWorkingCasesSelector>;
