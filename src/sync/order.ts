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

/** What an entry holds up until it has gone. */
const holdsUp = (entry: QueueEntry) => [
  entry.caseId,
  subjectKey(entry),
  `${entry.caseId} ${entry.op}`,
];

/** The entries that depend on no earlier one, so that a stalled photo holds up nothing else. */
export function unblockedEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const unsettled = new Set<string>();
  return entries.filter(entry => {
    const isBlocked = needs(entry).some(key => unsettled.has(key));
    for (const key of holdsUp(entry)) unsettled.add(key);
    return !isBlocked;
  });
}

/** The chosen entries, and every later one that could not go without them. */
export function withDependents(
  entries: readonly QueueEntry[],
  isChosen: (entry: QueueEntry) => boolean,
): QueueEntry[] {
  const unsettled = new Set<string>();
  return entries.filter(entry => {
    if (!isChosen(entry) && !needs(entry).some(key => unsettled.has(key))) return false;
    for (const key of holdsUp(entry)) unsettled.add(key);
    return true;
  });
}

/** Whether the user's newer change leaves an older entry with nothing to do. */
export function makesObsolete(newer: QueueEntry, older: QueueEntry): boolean {
  const overrides = newer.op === 'deletePhoto' || (older.refused && older.op === 'saveItem');
  return overrides && newer.queuedAt > older.queuedAt && subjectKey(newer) === subjectKey(older);
}
