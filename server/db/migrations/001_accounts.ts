export const accounts = `
create table users (
  id uuid primary key,
  name text not null check (name <> ''),
  email text not null unique check (email = lower(email)),
  phone text not null,
  role text not null check (role in ('admin', 'technician')),
  active boolean not null,
  "passwordHash" text not null,
  "mustChangePassword" boolean not null,
  "pushToken" text,
  "createdAt" timestamptz not null
);

create table sessions (
  id uuid primary key,
  "userId" uuid not null references users,
  "refreshHash" bytea not null unique,
  "expiresAt" timestamptz not null,
  "endedAt" timestamptz
);
create index on sessions ("userId");

create table access_tokens (
  hash bytea primary key,
  "sessionId" uuid not null references sessions on delete cascade,
  "expiresAt" timestamptz not null
);
create index on access_tokens ("sessionId");

create table sign_in_failures (
  key bytea primary key,
  failures integer not null,
  "retryAt" timestamptz not null
);

create table receipts (
  "userId" uuid not null,
  key uuid not null,
  operation text not null,
  "createdAt" timestamptz not null default now(),
  primary key ("userId", key)
);
`;
