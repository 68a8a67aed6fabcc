import { Refusal } from './errors';
import type { CaseStatus, CaseSummary } from './schemas/case';
import type { ChangeOp } from './schemas/change';
import { ROLES, type Actor, type Role } from './schemas/user';

interface Permission {
  roles: readonly Role[];
  /** Without it, any status but closed. */
  from?: CaseStatus;
}

const TECHNICIAN: Permission = { roles: ['technician'] };
const ADMIN: Permission = { roles: ['admin'] };

const PERMISSIONS: Record<ChangeOp, Permission> = {
  checkIn: TECHNICIAN,
  saveItem: TECHNICIAN,
  deleteItem: TECHNICIAN,
  addPhoto: TECHNICIAN,
  editPhoto: TECHNICIAN,
  deletePhoto: TECHNICIAN,
  signOff: TECHNICIAN,
  submit: TECHNICIAN,
  addNote: { roles: ROLES },
  saveFindings: { roles: ROLES },
  edit: ADMIN,
  assign: ADMIN,
  cancel: ADMIN,
  return: { ...ADMIN, from: 'submitted' },
  close: { ...ADMIN, from: 'submitted' },
};

type Standing = Pick<CaseSummary, 'assigneeId' | 'status'>;

export const mayRead = (record: Pick<Standing, 'assigneeId'>, actor: Actor): boolean =>
  actor.role === 'admin' || record.assigneeId === actor.id;

/** Throws unless the actor may make this kind of change. An unknown case looks like a stranger's. */
export function assertMayChange<Found extends Standing>(
  record: Found | undefined,
  op: ChangeOp,
  actor: Actor,
  wasAssignee: boolean,
): asserts record is Found {
  const { roles, from } = PERMISSIONS[op];
  const hasRole = roles.includes(actor.role);
  if (!hasRole && actor.role === 'technician') throw new Refusal('wrong_role');
  if (!record) throw new Refusal('not_found');
  // A promoted technician's queued work is "reassigned" too: a 403 would sign them out.
  if (!hasRole) throw new Refusal(wasAssignee ? 'case_reassigned' : 'wrong_role');
  if (!mayRead(record, actor)) throw new Refusal(wasAssignee ? 'case_reassigned' : 'not_found');
  if (record.status === 'closed') throw new Refusal('case_closed');
  if (from && record.status !== from) throw new Refusal('wrong_status');
}

/** Whether a screen offers the action. A submitted case takes late work, but invites none. */
export function isOffered(record: Standing, op: ChangeOp, actor: Actor): boolean {
  const { roles, from = record.status } = PERMISSIONS[op];
  if (record.status === 'closed' || record.status !== from) return false;
  if (actor.role === 'technician' && record.status === 'submitted') return false;
  return roles.includes(actor.role) && mayRead(record, actor);
}
