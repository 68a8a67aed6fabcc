import { hongKongDate } from '../dates';
import { Refusal } from '../errors';
import { contentOf, countDistinctItems, filledContentOf } from '../items';
import { problem } from '../problems';
import type { Tombstone } from '../schemas/case';
import type { ReportItem } from '../schemas/item';
import { superseded, type Rule } from './effect';
import { assertRoomIn, tombstoneOf, withoutId, withRow } from './records';
import { isStale, notAfter, winningStamp } from './stamps';

export const saveItem: Rule<'saveItem'> = (record, input, { actor, now }) => {
  if (input.kind === 'inspection_date' && input.inspectionDate > hongKongDate(now)) {
    throw new Refusal('invalid_input', { fields: { inspectionDate: problem('futureDate') } });
  }
  const content = contentOf(input);
  if (content.readingUnit !== 'other') content.readingUnitName = null;
  const existing = record.items.find(item => item.id === input.id);
  const tombstone = tombstoneOf(record, 'item', input.id);
  const detail = { subjectId: input.id, item: filledContentOf(content) };

  const isUnchanged = existing && countDistinctItems([existing, content]) === 1;
  if (isUnchanged && input.updatedAt <= existing.updatedAt) return null;
  const lostToDelete = tombstone && input.updatedAt <= tombstone.deletedAt;
  if (lostToDelete || isStale(input.updatedAt, existing?.updatedAt)) return superseded(detail);
  if (!existing) assertRoomIn(record.items);

  const item: ReportItem = {
    id: input.id,
    caseId: record.id,
    ...content,
    createdBy: existing?.createdBy ?? actor.id,
    recordedAt:
      (existing ?? tombstone)?.recordedAt ?? notAfter(input.recordedAt ?? input.updatedAt, now),
    updatedAt: winningStamp(input.updatedAt, existing?.updatedAt, now),
  };
  const items = withRow(record.items, item, each => each.recordedAt);
  if (existing) {
    const previousItem = filledContentOf(existing);
    return { set: { items }, action: 'item_edited', detail: { ...detail, previousItem } };
  }
  // An edit later than the delete wins, so the item returns as if it had never gone.
  const restored = tombstone && {
    tombstones: record.tombstones.filter(each => each !== tombstone),
    photos: record.photos.map(photo =>
      tombstone.photoIds.includes(photo.id) ? { ...photo, itemId: item.id } : photo,
    ),
  };
  return { set: { items, ...restored }, action: 'item_added', detail };
};

export const deleteItem: Rule<'deleteItem'> = (record, { id, updatedAt }, { now }) => {
  const existing = record.items.find(item => item.id === id);
  const earlier = tombstoneOf(record, 'item', id);
  if (earlier && updatedAt <= earlier.deletedAt) return null;
  if (isStale(updatedAt, existing?.updatedAt)) return superseded({ subjectId: id });
  if (!existing) assertRoomIn(record.tombstones);

  const linked = record.photos.filter(photo => photo.itemId === id);
  const tombstone: Tombstone = {
    id,
    kind: 'item',
    recordedAt: existing?.recordedAt ?? null,
    photoIds: linked.map(photo => photo.id),
    ...earlier,
    deletedAt: winningStamp(updatedAt, existing?.updatedAt, now),
  };
  return {
    set: {
      items: withoutId(record.items, id),
      photos: record.photos.map(photo =>
        linked.includes(photo) ? { ...photo, itemId: null } : photo,
      ),
      tombstones: [...record.tombstones.filter(each => each !== earlier), tombstone],
    },
    action: 'item_deleted',
    detail: { subjectId: id, ...(existing && { previousItem: filledContentOf(existing) }) },
  };
};
