import { assertMayChange } from '../access';
import { progressOf } from '../items';
import type { Case } from '../schemas/case';
import type { ChangeOp, Payloads } from '../schemas/change';
import type { HistoryEntry } from '../schemas/history';
import type { AlertRequest, ChangeContext, Effect, Rule } from './effect';
import { edit, saveFindings } from './fieldRules';
import { deleteItem, saveItem } from './itemRules';
import { addPhoto, deletePhoto, editPhoto } from './photoRules';
import { assign, cancel, close, sendBack, submit } from './statusRules';
import { addNote, checkIn, signOff } from './visitRules';

const RULES: { [Op in ChangeOp]: Rule<Op> } = {
  checkIn,
  saveItem,
  deleteItem,
  addPhoto,
  editPhoto,
  deletePhoto,
  addNote,
  saveFindings,
  signOff,
  submit,
  edit,
  assign,
  return: sendBack,
  close,
  cancel,
};

export interface Outcome {
  /** The same object as before when nothing changed. So is each record inside it. */
  case: Case;
  alerts: AlertRequest[];
}

export const historyEntry = (
  caseId: string,
  { action, detail = {} }: Pick<Effect, 'action' | 'detail'>,
  { actor, now, newId }: ChangeContext,
): HistoryEntry => ({
  id: newId(),
  caseId,
  actorId: actor.id,
  actorName: actor.name,
  action,
  at: now,
  detail,
});

const UNCHANGED_SAVE: Effect = { set: {}, action: 'reopened' };

/** The one place where a case changes, on the server and on the phone. Throws a `Refusal`. */
export function applyChange<Op extends ChangeOp>(
  record: Case,
  change: { op: Op; payload: Payloads[Op] },
  context: ChangeContext,
): Outcome {
  assertMayChange(record, change.op, context.actor, false);
  const isSiteWork = context.actor.role === 'technician';
  const reopens = isSiteWork && record.status === 'returned';
  const effect =
    RULES[change.op](record, change.payload, context) ?? (reopens ? UNCHANGED_SAVE : null);
  if (!effect) return { case: record, alerts: [] };

  const isLate = isSiteWork && record.status === 'submitted';
  const detail = { ...effect.detail, ...(isLate && { late: true }) };
  const next: Case = {
    ...record,
    ...(reopens && { status: 'in_progress' }),
    ...effect.set,
    history: [...record.history, historyEntry(record.id, { ...effect, detail }, context)],
    rev: record.rev + 1,
    updatedAt: context.now,
  };
  if (next.items !== record.items || next.requiredItems !== record.requiredItems) {
    next.progress = progressOf(next.items, next.requiredItems);
  }
  return { case: next, alerts: effect.alert ? [effect.alert] : [] };
}
