import { randomUUID } from 'node:crypto';
import { mayRead } from '../../domain/access';
import { toInstant } from '../../domain/dates';
import { dueDatesToAlert, isDueSoon, isOverdue } from '../../domain/due';
import { markReadSchema } from '../../domain/schemas/alert';

function addAlert(tables, { id: caseId, caseNo, siteAddress }, fields, key = randomUUID()) {
  if (tables.alerts.has(key)) return;
  const blank = { id: randomUUID(), dueDate: null, read: false };
  tables.alerts.set(key, { ...blank, caseId, caseNo, siteAddress, ...fields });
}

export function raiseAlerts(tables, { case: record, alerts }) {
  for (const { kind, to } of alerts) {
    const office = [...tables.users.values()].filter(user => user.role === 'admin' && user.active);
    const userIds = {
      assignee: [record.assigneeId],
      creator: [record.createdBy],
      office: office.map(user => user.id),
    }[to];
    for (const userId of userIds)
      addAlert(tables, record, { kind, userId, sentAt: record.updatedAt });
  }
}

export function raiseReminders({ tables, clock }) {
  const { dueSoonFrom, overdueBefore } = dueDatesToAlert(clock.now());
  for (const record of tables.cases.values()) {
    const { id, dueDate, assigneeId, createdBy } = record;
    const remind = (kind, userId) => {
      const fields = { kind, userId, dueDate, sentAt: toInstant(clock.now()) };
      addAlert(tables, record, fields, [kind, userId, id, dueDate].join());
    };
    if (isDueSoon(record, dueSoonFrom)) remind('due_soon', assigneeId);
    if (isOverdue(record, overdueBefore)) {
      for (const userId of [assigneeId, createdBy]) remind('overdue', userId);
    }
  }
}

export function inboxOf(tables, user) {
  const notifications = [...tables.alerts.values()]
    .filter(alert => alert.userId === user.id && mayRead(tables.cases.get(alert.caseId), user))
    .reverse();
  return { notifications, unread: notifications.filter(alert => !alert.read).length };
}

export const alertRoutes = ({ tables }) => ({
  'GET /notifications': ({ user }) => ({ ...inboxOf(tables, user), nextCursor: null }),

  'POST /notifications/read'({ user, body }) {
    const { all, ids } = markReadSchema.parse(body);
    for (const alert of inboxOf(tables, user).notifications) {
      if (all || ids.includes(alert.id)) alert.read = true;
    }
    return { unread: inboxOf(tables, user).unread };
  },
});
