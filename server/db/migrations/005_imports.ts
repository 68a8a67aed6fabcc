export const imports = `
-- Narrows an import's search for known cases. Cut short, because an index entry has a size limit.
create function match_key(words text) returns text language sql immutable parallel safe as $$
  select left(translate(lower(normalize(words, nfkc) collate "C"), E' \\t\\n', ''), 200)
$$;

create index cases_by_reference on cases (match_key(reference), serial) where reference <> '';
create index cases_by_site on cases (match_key("siteAddress"), "dueDate");

-- The row that each imported case came from, so that it is still known after the case is edited.
create table imported_rows (
  "caseId" uuid primary key references cases on delete cascade,
  fingerprint text collate "C" not null,
  "importKey" uuid
);
create index on imported_rows (fingerprint);
`;
