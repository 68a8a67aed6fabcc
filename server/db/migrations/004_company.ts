export const company = `
create table company (
  "isTheOnlyRow" boolean primary key default true check ("isTheOnlyRow"),
  "nameEn" text not null default '',
  "nameZh" text not null default '',
  address text not null default '',
  phone text not null default '',
  "logoKey" text,
  logo bytea,
  constraint a_logo_has_a_key check ((logo is null) = ("logoKey" is null))
);

insert into company default values;
`;
