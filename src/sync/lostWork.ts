import type { Case } from '../../domain/schemas/case';
import type { SiteChange } from '../../domain/schemas/change';
import type { HistoryAction, HistoryEntry } from '../../domain/schemas/history';
import type { Actor } from '../../domain/schemas/user';
import { digestOfRecord } from '../../domain/signOff';
import { entrySchema, LOST_IN_RESTORE, UNTRIED, type QueueEntry } from '../redux/queue/entry';
import { replay } from './replay';

const OP_OF_ACTION: Partial<Record<HistoryAction, SiteChange['op']>> = {
  checked_in: 'checkIn',
  item_added: 'saveItem',
  item_edited: 'saveItem',
  item_deleted: 'deleteItem',
  photo_added: 'addPhoto',
  photo_edited: 'editPhoto',
  photo_deleted: 'deletePhoto',
  note_added: 'addNote',
  no_access: 'addNote',
  findings_edited: 'saveFindings',
  signed_off: 'signOff',
  submitted: 'submit',
};

/** The change's payload, rebuilt from the record as it now stands. Undefined if that is gone. */
function payloadFor(op: SiteChange['op'], { detail, at }: HistoryEntry, held: Case) {
  const id = detail.subjectId;
  const find = <Row extends { id: string }>(rows: Row[]) => rows.find(row => row.id === id);
  const photo = find(held.photos);
  const editedFields = Object.keys(detail.overwritten ?? {}) as (keyof Case)[];
  return {
    checkIn: find(held.checkIns),
    saveItem: find(held.items),
    deleteItem: { id, updatedAt: at },
    addPhoto: photo && { ...photo, file: { ...photo, objectKey: '', uploadState: 'pending' } },
    editPhoto: photo,
    deletePhoto: { id, updatedAt: at },
    addNote: { ...find(held.notes), updatedAt: find(held.notes)?.createdAt },
    saveFindings: {
      ...Object.fromEntries(editedFields.map(field => [field, held[field]])),
      updatedAt: at,
    },
    signOff: find(held.signOff ? [held.signOff] : []),
    submit: {},
  }[op];
}

function entryFor(line: HistoryEntry, held: Case) {
  const op = OP_OF_ACTION[line.action];
  return entrySchema.safeParse({
    ...UNTRIED,
    id: line.id,
    caseId: held.id,
    caseNo: held.caseNo,
    queuedAt: line.at,
    errorCode: LOST_IN_RESTORE,
    op,
    payload: op && payloadFor(op, line, held),
  }).data;
}

/** The server refuses a link to an item that it lacks. A link made later follows in its own edit. */
function withoutBrokenLink(entry: QueueEntry, { items }: Case) {
  const { payload } = entry;
  if (!('itemId' in payload) || items.some(item => item.id === payload.itemId)) return entry;
  return entrySchema.parse({ ...entry, payload: { ...payload, itemId: null } });
}

const withoutSiteWork = (record: Case): Case => ({
  ...record,
  status: 'assigned',
  findings: '',
  recommendations: '',
  signOff: null,
  editedAt: {},
  tombstones: [],
  checkIns: [],
  items: [],
  photos: [],
  notes: [],
});

/** What a case holds, whenever and in whatever order it arrived. */
const contentsOf = (record: Case) =>
  [
    digestOfRecord(record),
    record.checkIns.length,
    record.notes.length,
    record.signOff?.id,
    record.status === 'submitted',
  ].join();

/**
 * The user's own work that the phone's copy holds and the server's lacks, as after a restore.
 * Work that has arrived again since, or is still in the queue, is not missing.
 */
export function workMissingFrom(
  fresh: Case | undefined,
  held: Case,
  queue: QueueEntry[],
  actor: Actor,
): QueueEntry[] {
  const known = new Set(fresh?.history.map(line => line.id));
  const lines = held.history.filter(line => line.actorId === actor.id && !known.has(line.id));
  // What the firm has erased on purpose must not live on under "Not sent".
  if (lines.length === 0 || fresh?.history.some(line => line.action === 'erased')) return [];

  const start = fresh ?? withoutSiteWork(held);
  const status = start.status === 'closed' ? 'submitted' : start.status;
  const waiting = queue.filter(entry => entry.caseId === held.id);
  let expected = replay({ ...start, status }, waiting, actor);
  return lines.flatMap(line => {
    const rebuilt = entryFor(line, held);
    if (!rebuilt) return [];
    const [before, entry] = [expected, withoutBrokenLink(rebuilt, expected)];
    expected = replay(before, [entry], actor);
    // With no server copy, a backup may hold the earlier line that makes this one look redundant.
    return fresh && contentsOf(expected) === contentsOf(before) ? [] : entry;
  });
}
