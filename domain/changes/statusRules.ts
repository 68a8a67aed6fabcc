import { Refusal } from '../errors';
import { problem } from '../problems';
import { missingForSubmit } from '../requirements';
import type { Assignee } from '../schemas/change';
import type { Rule } from './effect';
import { isStale } from './stamps';

export const isAssignable = (user: Pick<Assignee, 'role' | 'active'>): boolean =>
  user.role === 'technician' && user.active;

export const assign: Rule<'assign'> = (record, { assignee, updatedAt }, { now }) => {
  if (assignee === null) throw new Refusal('unassign_refused');
  if (!assignee || !isAssignable(assignee)) {
    throw new Refusal('assignee_unavailable', { fields: { assigneeId: problem('notTechnician') } });
  }
  if (assignee.id === record.assigneeId) return null;
  if (updatedAt && isStale(updatedAt, record.editedAt.assigneeId)) return null;
  const isFirst = record.status === 'draft';
  return {
    set: {
      assigneeId: assignee.id,
      assigneeName: assignee.name,
      assigneeActive: true,
      status: isFirst ? 'assigned' : record.status,
      editedAt: { ...record.editedAt, assigneeId: now },
    },
    action: isFirst ? 'assigned' : 'reassigned',
    detail: { assigneeName: assignee.name },
    alert: { kind: 'assigned', to: 'assignee' },
  };
};

export const submit: Rule<'submit'> = record => {
  if (record.status === 'submitted') throw new Refusal('wrong_status');
  if (record.status === 'returned') throw new Refusal('change_needed');
  const missing = missingForSubmit(record);
  if (missing.length > 0) throw new Refusal('submit_incomplete', { missing });
  return {
    set: { status: 'submitted', returnComment: null },
    action: 'submitted',
    alert: { kind: 'submitted', to: 'creator' },
  };
};

export const sendBack: Rule<'return'> = (_record, { comment }) => ({
  set: { status: 'returned', returnComment: comment },
  action: 'returned',
  detail: { text: comment },
  alert: { kind: 'returned', to: 'assignee' },
});

export const close: Rule<'close'> = (record, { rev }, { now }) => {
  if (rev !== record.rev) throw new Refusal('case_changed');
  return { set: { status: 'closed', closedAt: now }, action: 'closed' };
};

export const cancel: Rule<'cancel'> = (_record, { reason }, { now }) => ({
  set: { status: 'closed', closedAt: now, cancelReason: reason, returnComment: null },
  action: 'cancelled',
  detail: { text: reason },
});
