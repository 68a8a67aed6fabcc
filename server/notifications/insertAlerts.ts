import { sql, type RawBuilder } from 'kysely';
import type { Outcome } from '../../domain/changes/applyChange';

/** The statement, if one is needed, that writes the alerts which the rules asked for. */
export function insertAlerts(outcomes: Outcome[], onlyIf = sql`true`): RawBuilder<unknown>[] {
  const requests = outcomes.flatMap(({ case: record, alerts }) =>
    alerts.map(({ kind, to }) => ({
      kind,
      caseId: record.id,
      sentAt: record.updatedAt,
      userId: { assignee: record.assigneeId, creator: record.createdBy, office: null }[to],
    })),
  );
  if (requests.length === 0) return [];
  return [
    sql`insert into notifications ("userId", "caseId", kind, "sentAt")
      select coalesce(request."userId", users.id), "caseId", kind, "sentAt"
      from json_populate_recordset(null::notifications, ${JSON.stringify(requests)}) request
      left join users on request."userId" is null and users.role = 'admin' and users.active
      where ${onlyIf}`,
  ];
}
