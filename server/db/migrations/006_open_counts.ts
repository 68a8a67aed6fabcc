export const openCounts = `
-- The firm's open cases are the sum of these rows. A change adds rows and updates none, so that
-- changes to different cases never wait for each other.
create table open_counts (
  status case_status not null,
  urgent boolean not null,
  "dueDate" date not null,
  count integer not null
);

create function count_opened_cases() returns trigger language plpgsql as $$
begin
  insert into open_counts
  select status, urgent, "dueDate", count(*) from opened where status < 'closed' group by 1, 2, 3;
  return null;
end $$;

create trigger count_opened_cases after insert on cases referencing new table as opened
  for each statement execute function count_opened_cases();

create function count_moved_case() returns trigger language plpgsql as $$
begin
  insert into open_counts select * from (values
    (old.status, old.urgent, old."dueDate", -1),
    (new.status, new.urgent, new."dueDate", 1)
  ) move (status) where status < 'closed';
  return null;
end $$;

create trigger count_moved_case after update of status, urgent, "dueDate" on cases
  for each row execute function count_moved_case();

insert into open_counts
select status, urgent, "dueDate", count(*) from cases where status < 'closed' group by 1, 2, 3;
`;
