import { Refusal } from '../errors';
import { problem } from '../problems';
import type { Case, Tombstone } from '../schemas/case';
import { MAX_PHOTOS, type Photo } from '../schemas/photo';
import { superseded, type Rule } from './effect';
import { assertRoomIn, tombstoneOf, withoutId, withRow } from './records';
import { isStale, notAfter, winningStamp } from './stamps';

/** A link to a deleted item is kept on its tombstone, in case a later edit restores the item. */
function linkPhoto(record: Case, photoId: string, itemId: string | null) {
  const isLive = record.items.some(item => item.id === itemId);
  if (itemId !== null && !isLive && !tombstoneOf(record, 'item', itemId)) {
    throw new Refusal('invalid_input', { fields: { itemId: problem('unknownItem') } });
  }
  const tombstones = record.tombstones.map(tombstone => {
    const others = tombstone.photoIds.filter(id => id !== photoId);
    return { ...tombstone, photoIds: tombstone.id === itemId ? [...others, photoId] : others };
  });
  return { itemId: isLive ? itemId : null, tombstones };
}

const withPhoto = (record: Case, photo: Photo) =>
  withRow(record.photos, photo, each => each.takenAt);

export const addPhoto: Rule<'addPhoto'> = (record, input, { actor, now }) => {
  const { id, source, annotations, file } = input;
  if (record.photos.some(photo => photo.id === id) || tombstoneOf(record, 'photo', id)) return null;
  if (record.photos.length >= MAX_PHOTOS) throw new Refusal('photo_limit');

  const { itemId, tombstones } = linkPhoto(record, id, input.itemId ?? null);
  const photos = withPhoto(record, {
    id,
    caseId: record.id,
    itemId,
    source,
    ...file,
    takenAt: notAfter(input.takenAt, now),
    annotations,
    caption: input.caption ?? '',
    createdBy: actor.id,
    updatedAt: notAfter(input.updatedAt, now),
  });
  return { set: { photos, tombstones }, action: 'photo_added', detail: { subjectId: id } };
};

export const editPhoto: Rule<'editPhoto'> = (record, { id, updatedAt, ...edit }, { now }) => {
  const existing = record.photos.find(photo => photo.id === id);
  if (!existing && !tombstoneOf(record, 'photo', id)) throw new Refusal('photo_gone');
  if (!existing || isStale(updatedAt, existing.updatedAt)) {
    return superseded({ subjectId: id, overwritten: edit });
  }
  const { itemId, tombstones } =
    edit.itemId === undefined
      ? { itemId: existing.itemId, tombstones: record.tombstones }
      : linkPhoto(record, id, edit.itemId);
  const photos = withPhoto(record, {
    ...existing,
    itemId,
    annotations: edit.annotations ?? existing.annotations,
    caption: edit.caption === undefined ? existing.caption : (edit.caption ?? ''),
    updatedAt: winningStamp(updatedAt, existing.updatedAt, now),
  });
  const overwritten = Object.fromEntries(
    (['annotations', 'caption', 'itemId'] as const)
      .filter(field => edit[field] !== undefined)
      .map(field => [field, existing[field]]),
  );
  return {
    set: { photos, tombstones },
    action: 'photo_edited',
    detail: { subjectId: id, overwritten },
  };
};

/** Final whatever its stamp: a private photo picked by mistake must not come back. */
export const deletePhoto: Rule<'deletePhoto'> = (record, { id, updatedAt }, { now }) => {
  if (tombstoneOf(record, 'photo', id)) return null;
  if (!record.photos.some(photo => photo.id === id)) assertRoomIn(record.tombstones);
  const deletedAt = notAfter(updatedAt, now);
  const tombstone: Tombstone = { id, kind: 'photo', deletedAt, recordedAt: null, photoIds: [] };
  return {
    set: { photos: withoutId(record.photos, id), tombstones: [...record.tombstones, tombstone] },
    action: 'photo_deleted',
    detail: { subjectId: id },
  };
};
