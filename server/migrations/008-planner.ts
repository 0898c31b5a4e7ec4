export const planner = /* sql */ `
create table resources (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text collate "und-x-icu" not null,
  type text not null check (type in ('room', 'vehicle', 'equipment')),
  search_text text not null,
  -- A removed resource stays, so that past bookings keep its name.
  is_removed boolean not null default false
);
create unique index resources_name_unique on resources (company_id, lower(name)) where not is_removed;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  organizer_id uuid not null references users,
  client_id uuid,
  title text not null,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  search_text text not null,
  unique (organizer_id, client_id)
);

create table booking_resources (
  company_id uuid not null references companies,
  booking_id uuid not null references bookings on delete cascade,
  resource_id uuid not null references resources,
  start timestamptz not null,
  "end" timestamptz not null,
  primary key (booking_id, resource_id),
  -- A range leaves out its end, so back-to-back bookings do not clash.
  constraint booking_resources_no_clash exclude using gist (resource_id with =, tstzrange(start, "end") with &&)
);

create table booking_invitees (
  company_id uuid not null references companies,
  booking_id uuid not null references bookings on delete cascade,
  user_id uuid not null references users,
  response text not null default 'pending' check (response in ('pending', 'accepted', 'declined')),
  primary key (booking_id, user_id)
);
create index booking_invitees_by_user on booking_invitees (user_id, response);
`;
