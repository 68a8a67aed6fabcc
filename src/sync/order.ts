import { subjectOf } from '../../domain/schemas/change';
import type { QueueEntry } from '../redux/queue/entry';

const subjectKey = (entry: QueueEntry) => `${entry.caseId} ${subjectOf(entry) ?? entry.op}`;

/** What an entry needs settled before it may go. */
function needs(entry: QueueEntry) {
  const { caseId, op, payload } = entry;
  if (op === 'submit') return [caseId];
  return [
    subjectKey(entry),
    ...('itemId' in payload ? [`${caseId} ${payload.itemId}`] : []),
    // A deletion may be what makes room under the photo limit.
    ...(op === 'addPhoto' ? [`${caseId} deletePhoto`] : []),
  ];
}

/** The entries that depend on no earlier one, so that a stalled photo holds up nothing else. */
export function unblockedEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const unsettled = new Set<string>();
  return entries.filter(entry => {
    const isBlocked = needs(entry).some(key => unsettled.has(key));
    unsettled.add(entry.caseId).add(subjectKey(entry)).add(`${entry.caseId} ${entry.op}`);
    return !isBlocked;
  });
}

/** Whether the user's newer change leaves an older entry with nothing to do. */
export function makesObsolete(newer: QueueEntry, older: QueueEntry): boolean {
  if (newer.id === older.id || subjectKey(newer) !== subjectKey(older)) return false;
  return newer.op === 'deletePhoto' || (older.refused && older.op === 'saveItem');
}
