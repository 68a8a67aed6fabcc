export const notifications = `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  "userId" uuid not null references users,
  "caseId" uuid not null references cases,
  kind text not null
    check (kind in ('assigned', 'due_soon', 'overdue', 'returned', 'submitted', 'no_access')),
  "dueDate" date,
  "sentAt" timestamptz not null,
  read boolean not null default false,
  constraint reminders_name_their_date
    check ((kind in ('due_soon', 'overdue')) = ("dueDate" is not null))
);

create index notifications_by_user on notifications ("userId", seq);
create index notifications_unread on notifications ("userId") where not read;
create unique index reminders_sent_once on notifications ("caseId", "userId", kind, "dueDate")
  where "dueDate" is not null;
`;
