export const cases = `
create function iso(moment timestamptz) returns text language sql stable parallel safe as $$
  select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- What the search indexes hold: a case's assignee, and the three characters from each place in its
-- text. A shorter word, as many Chinese names are, is found as a prefix. The cost keeps the planner
-- from working this out for rows that it scans.
create function pieces(words text, assignee uuid) returns tsvector
language sql immutable parallel safe cost 10000 as $$
  select array_to_tsvector(array(select substr(words, at, 3) from generate_series(1, length(words)) at)
    || concat('@', assignee))
$$;

create type case_status as enum
  ('draft', 'assigned', 'in_progress', 'submitted', 'returned', 'closed');

create table case_counters (year integer primary key, last integer not null);

-- Columns that lists count, sort and search come first, because a row is unpacked from its start.
create table cases (
  id uuid primary key,
  serial bigint not null generated always as
    (substr("caseNo", 3, 4)::bigint * 1000000000 + substr("caseNo", 8)::bigint) stored,
  status case_status not null,
  "dueDate" date not null,
  rev integer not null,
  urgent boolean not null,
  "assigneeId" uuid references users,
  "closedAt" timestamptz,
  "nextVisitAt" timestamptz,
  "searchText" text collate "C" not null,
  "caseNo" text not null unique check ("caseNo" ~ '^C-[0-9]{4}-[0-9]{4,}$'),
  reference text not null,
  "siteAddress" text not null check ("siteAddress" <> ''),
  "contactName" text not null,
  "contactPhone" text not null,
  "secondContactName" text not null,
  "secondContactPhone" text not null,
  "accessNote" text not null,
  description text not null,
  "pastAssigneeIds" uuid[] not null default '{}',
  "requiredItems" integer not null check ("requiredItems" between 1 and 100),
  progress integer not null check (progress between 0 and 100),
  "returnComment" text,
  "cancelReason" text,
  findings text not null,
  recommendations text not null,
  "signOff" json,
  "editedAt" json not null,
  tombstones json not null,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  constraint only_drafts_lack_an_assignee
    check (status = 'closed' or (status = 'draft') = ("assigneeId" is null)),
  constraint returned_has_comment check (status <> 'returned' or "returnComment" is not null),
  constraint closed_has_time check ((status = 'closed') = ("closedAt" is not null)),
  constraint cancelled_is_closed check (status = 'closed' or "cancelReason" is null)
) with (fillfactor = 85);

create index cases_in_order on cases (status, (not urgent), "dueDate", serial);
create index cases_by_assignee on cases ("assigneeId", status, (not urgent), "dueDate", serial);
create index cases_last_closed on cases ("closedAt", serial) where status = 'closed';
create index cases_last_closed_by_assignee on cases ("assigneeId", "closedAt", serial)
  where status = 'closed';
create index cases_by_creation on cases ("createdAt");
create index cases_open_search on cases using gin (pieces("searchText", "assigneeId"))
  with (fastupdate = off) where status < 'closed';
create index cases_closed_search on cases using gin (pieces("searchText", "assigneeId"))
  with (fastupdate = off) where status = 'closed';

-- Closed cases pile up for years, so they are counted as they close. None is ever reopened.
create table closed_counts ("assigneeId" uuid references users, count integer not null);
create unique index on closed_counts (coalesce("assigneeId"::text, ''));

create function count_closed_case() returns trigger language plpgsql as $$
begin
  insert into closed_counts values (new."assigneeId", 1)
  on conflict (coalesce("assigneeId"::text, '')) do update set count = closed_counts.count + 1;
  return null;
end $$;

create trigger count_closed_case after update of status on cases for each row
  when (new.status = 'closed' and old.status <> 'closed') execute function count_closed_case();

create table check_ins (
  "caseId" uuid not null references cases,
  id uuid not null,
  "userId" uuid not null references users,
  "userName" text not null,
  "arrivedAt" timestamptz not null,
  "receivedAt" timestamptz not null,
  "locationStatus" text not null check ("locationStatus" in ('recorded', 'denied', 'unavailable')),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  "accuracyM" double precision,
  "fixAgeS" double precision,
  "lowAccuracy" boolean not null,
  primary key ("caseId", id),
  constraint position_only_when_recorded
    check (num_nonnulls(lat, lng) = case "locationStatus" when 'recorded' then 2 else 0 end)
);

create table items (
  "caseId" uuid not null references cases,
  id uuid not null,
  kind text not null,
  "inspectionDate" date,
  "readingLabel" text check (length("readingLabel") between 1 and 40),
  "readingValue" numeric check ("readingValue" between -9999 and 99999),
  "readingUnit" text check ("readingUnit" in ('%', '°C', 'MΩ', 'other')),
  "readingUnitName" text,
  "readingType" text,
  "readingQualifier" text check ("readingQualifier" in ('>', '<')),
  "seepageLocation" text check (length("seepageLocation") between 1 and 120),
  note text,
  "createdBy" uuid not null references users,
  "recordedAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  primary key ("caseId", id),
  constraint kind_has_its_fields check (case kind
    when 'inspection_date' then "inspectionDate" is not null
    when 'reading' then "readingLabel" is not null and "readingValue" is not null
    when 'seepage_location' then "seepageLocation" is not null
    else false end)
);

create table photos (
  "caseId" uuid not null references cases,
  id uuid not null,
  "itemId" uuid,
  source text not null check (source in ('camera', 'library')),
  "objectKey" text not null unique,
  sha256 text not null,
  width integer not null check (width between 1 and 2048),
  height integer not null check (height between 1 and 2048),
  "uploadState" text not null check ("uploadState" = 'done'),
  "takenAt" timestamptz not null,
  annotations json not null,
  caption text not null,
  "createdBy" uuid not null references users,
  "updatedAt" timestamptz not null,
  primary key ("caseId", id),
  foreign key ("caseId", "itemId") references items
);

create table deleted_files ("objectKey" text primary key, "deletedAt" timestamptz not null);
create index on deleted_files ("deletedAt");

create table notes (
  "caseId" uuid not null references cases,
  id uuid not null,
  kind text not null check (kind in ('note', 'no_access')),
  text text not null,
  "authorId" uuid not null references users,
  "authorName" text not null,
  "createdAt" timestamptz not null,
  primary key ("caseId", id)
);

create table history (
  "caseId" uuid not null references cases,
  seq bigint generated always as identity,
  id uuid not null,
  "actorId" uuid references users,
  "actorName" text not null,
  action text not null,
  at timestamptz not null,
  detail json not null,
  primary key ("caseId", seq)
);
`;
