import type { AlertKind } from '../schemas/alert';
import type { Case } from '../schemas/case';
import type { ChangeOp, Payloads } from '../schemas/change';
import type { HistoryAction, HistoryDetail } from '../schemas/history';
import type { Actor } from '../schemas/user';

export interface ChangeContext {
  actor: Actor;
  /** An ISO 8601 instant. */
  now: string;
  newId: () => string;
}

export interface AlertRequest {
  kind: AlertKind;
  to: 'assignee' | 'creator' | 'office';
}

/** What one change does to a case. */
export interface Effect {
  set: Partial<Case>;
  action: HistoryAction;
  detail?: HistoryDetail;
  alert?: AlertRequest;
}

/** Returns null when the change is already in the case. */
export type Rule<Op extends ChangeOp> = (
  record: Case,
  payload: Payloads[Op],
  context: ChangeContext,
) => Effect | null;

/** An edit that lost to a later one changes nothing, and history keeps its values. */
export const superseded = (detail: HistoryDetail): Effect => ({
  set: {},
  action: 'superseded',
  detail,
});
