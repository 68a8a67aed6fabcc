import { Refusal } from './errors';
import type { Actor, StaffEdit, StaffMember } from './schemas/user';

/** Throws unless the edit leaves the firm with an administrator and its cases with a technician. */
export function assertStaffEditAllowed(
  target: StaffMember,
  { role = target.role, active = target.active }: StaffEdit,
  actor: Actor,
  otherActiveAdmins: number,
): void {
  if (!active && target.id === actor.id) throw new Refusal('own_account');
  if (otherActiveAdmins === 0 && !(active && role === 'admin')) throw new Refusal('last_admin');
  if (role === 'admin' && target.openCases > 0) throw new Refusal('has_open_cases');
}
