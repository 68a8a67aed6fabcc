import { isLowAccuracy } from '../location';
import type { CheckIn } from '../schemas/checkIn';
import type { CaseNote } from '../schemas/note';
import { digestOfRecord } from '../signOff';
import { superseded, type Rule } from './effect';
import { assertRoomIn, withRow } from './records';
import { isStale, notAfter } from './stamps';

export const checkIn: Rule<'checkIn'> = (record, input, { actor, now }) => {
  if (record.checkIns.some(each => each.id === input.id)) return null;
  assertRoomIn(record.checkIns);
  const fix = input.locationStatus === 'recorded' ? input : undefined;
  const arrival: CheckIn = {
    id: input.id,
    caseId: record.id,
    userId: actor.id,
    userName: actor.name,
    arrivedAt: notAfter(input.arrivedAt, now),
    receivedAt: now,
    locationStatus: input.locationStatus,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    fixAgeS: fix?.fixAgeS ?? null,
    lowAccuracy: fix !== undefined && isLowAccuracy(fix),
  };
  return {
    set: {
      checkIns: withRow(record.checkIns, arrival, each => each.arrivedAt),
      ...(record.status === 'assigned' && { status: 'in_progress' }),
    },
    action: 'checked_in',
    detail: { subjectId: input.id },
  };
};

export const addNote: Rule<'addNote'> = (record, { id, kind, text, updatedAt }, { actor, now }) => {
  if (record.notes.some(note => note.id === id)) return null;
  assertRoomIn(record.notes);
  const note: CaseNote = {
    id,
    caseId: record.id,
    kind,
    text,
    authorId: actor.id,
    authorName: actor.name,
    createdAt: notAfter(updatedAt, now),
  };
  const added = {
    set: { notes: withRow(record.notes, note, each => each.createdAt) },
    detail: { subjectId: id },
  };
  return kind === 'no_access'
    ? { ...added, action: 'no_access', alert: { kind: 'no_access', to: 'office' } }
    : { ...added, action: 'note_added' };
};

export const signOff: Rule<'signOff'> = (record, input, { now }) => {
  if (record.signOff?.id === input.id) return null;
  const detail = { subjectId: input.id };
  if (isStale(input.signedAt, record.signOff?.signedAt)) {
    return superseded({ ...detail, overwritten: { signOff: input } });
  }
  const signedAt = notAfter(input.signedAt, now);
  const recordDigest = input.recordDigest ?? digestOfRecord(record);
  return {
    set: { signOff: { ...input, signedAt, recordDigest } },
    action: 'signed_off',
    detail: { ...detail, ...(record.signOff && { overwritten: { signOff: record.signOff } }) },
  };
};
