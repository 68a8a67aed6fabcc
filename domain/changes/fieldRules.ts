import type { Case } from '../schemas/case';
import type { HistoryAction } from '../schemas/history';
import { superseded, type ChangeContext, type Effect, type Rule } from './effect';
import { isStale, winningStamp } from './stamps';

type FieldEdit = Partial<Case> & { updatedAt: string };

/** The latest edit wins field by field, so two people can change different fields at once. */
const mergeFields =
  (action: HistoryAction) =>
  (record: Case, { updatedAt, ...edit }: FieldEdit, { now }: ChangeContext): Effect | null => {
    const editedAt = { ...record.editedAt };
    const won: Record<string, unknown> = {};
    const overwritten: Record<string, unknown> = {};
    for (const [field, value] of Object.entries(edit) as [keyof Case, unknown][]) {
      if (value === undefined) continue;
      const isLatest = !isStale(updatedAt, editedAt[field]);
      if (isLatest) editedAt[field] = winningStamp(updatedAt, editedAt[field], now);
      if (value === record[field]) continue;
      if (isLatest) won[field] = value;
      overwritten[field] = isLatest ? record[field] : value;
    }
    if (Object.keys(overwritten).length === 0) return null;
    if (Object.keys(won).length === 0) return superseded({ overwritten });
    return { set: { ...won, editedAt }, action, detail: { overwritten } };
  };

export const edit: Rule<'edit'> = mergeFields('edited');
export const saveFindings: Rule<'saveFindings'> = mergeFields('findings_edited');
