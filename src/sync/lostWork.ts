import type { Case } from '../../domain/schemas/case';
import type { SiteChange } from '../../domain/schemas/change';
import type { HistoryAction, HistoryEntry } from '../../domain/schemas/history';
import { entrySchema, LOST_IN_RESTORE, UNTRIED, type QueueEntry } from '../redux/queue/entry';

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
    // The link follows in its own edit, once the item is back.
    addPhoto: photo && {
      ...photo,
      itemId: null,
      file: { ...photo, objectKey: '', uploadState: 'pending' },
    },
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

/** The user's own work that the phone's copy holds and the server's lacks, as after a restore. */
export function workMissingFrom(fresh: Case | undefined, held: Case, userId: string): QueueEntry[] {
  const known = new Set(fresh?.history.map(line => line.id));
  return held.history.flatMap(line => {
    const op = OP_OF_ACTION[line.action];
    if (!op || known.has(line.id) || line.actorId !== userId) return [];
    const entry = {
      ...UNTRIED,
      id: line.id,
      caseId: held.id,
      caseNo: held.caseNo,
      queuedAt: line.at,
      errorCode: LOST_IN_RESTORE,
      op,
      payload: payloadFor(op, line, held),
    };
    return entrySchema.safeParse(entry).data ?? [];
  });
}
