export const core = /* sql */ `
create extension if not exists pg_trgm;
create extension if not exists btree_gist;

create table installation (
  data_epoch uuid not null default gen_random_uuid()
);
insert into installation default values;

create table companies (
  id uuid primary key default gen_random_uuid(),
  code text not null constraint companies_code_unique unique,
  name text not null,
  default_language text not null default 'en',
  time_zone text not null default 'Europe/Zurich',
  country text not null default 'CH',
  accent_color text,
  logo_key uuid
);

create table company_modules (
  company_id uuid not null references companies,
  module_id text not null,
  enabled boolean not null,
  target_group_ids uuid[] not null default '{}',
  options jsonb not null default '{}',
  labels jsonb not null default '{}',
  position integer not null,
  people_count integer not null default 0,
  primary key (company_id, module_id)
);

create table groups (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text collate "und-x-icu" not null,
  member_count integer not null default 0
);
create unique index groups_name_unique on groups (company_id, lower(name));
create index groups_by_name on groups (company_id, name, id);

-- A module's switch rewrites every row. With room on each page, that touches no index.
create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  username text not null,
  display_name text collate "und-x-icu" not null,
  department text not null default '',
  role text not null default '',
  location text not null default '',
  work_phone text,
  photo_key uuid,
  language text not null,
  is_admin boolean not null default false,
  is_approver boolean not null default false,
  status text not null default 'active' check (status in ('active', 'deactivated')),
  group_ids uuid[] not null default '{}',
  -- Derived from status, groups and company_modules, in the transaction that changes any of them.
  modules text[] not null default '{}',
  search_text text not null,
  password_hash text not null,
  -- Null once the person has chosen their own password.
  password_issued_at timestamptz,
  -- Stays true through a reset, which tells it from an account that was never used.
  has_chosen_password boolean not null default false,
  constraint users_username_unique unique (company_id, username)
) with (fillfactor = 45);
create index users_by_name on users (company_id, display_name, id);
create index users_admins on users (company_id, display_name, id) where is_admin;
create index users_approvers on users (company_id, display_name, id) where is_approver;
create index users_leavers on users (company_id, display_name, id) where status = 'deactivated';
create index users_with_issued_password on users (company_id, display_name, id) where password_issued_at is not null;
create index users_by_group on users using gin (group_ids);
create index users_search on users using gin (search_text gin_trgm_ops);
-- On an expression, or the planner would also take it for exact look-ups, which it answers slowly.
create index users_username_search on users using gin (lower(username) gin_trgm_ops);
create index users_by_phone on users using gin (work_phone gin_trgm_ops);

-- Changes whenever what the directory shows of anyone does.
create table directory_versions (
  company_id uuid primary key references companies,
  version text not null
);
create function renew_directory_version() returns trigger language plpgsql as $$
begin
  insert into directory_versions values (new.company_id, md5(pg_current_xact_id()::text || now()::text))
  on conflict (company_id) do update set version = excluded.version where directory_versions.version <> excluded.version;
  return null;
end $$;
-- Deferred, so that this is a transaction's last lock and cannot be part of a deadlock.
create constraint trigger users_in_directory
  after insert or update of display_name, department, role, location, work_phone, photo_key, status on users
  deferrable initially deferred for each row execute function renew_directory_version();

create table sessions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  user_id uuid not null references users,
  token_hash text not null unique,
  -- Renewed once a day at most, and never shown.
  used_at timestamptz not null,
  revoked boolean not null default false
);
create index sessions_by_user on sessions (user_id);

-- Keyed by a hash of what was typed, so that unknown companies and names lock like real ones.
create table password_failures (
  key text primary key,
  failures integer not null,
  failed_at timestamptz not null
);

create table media (
  key uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  uploader_id uuid not null references users,
  blob_id uuid not null,
  thumbnail_blob_id uuid,
  thumbnail_bytes integer,
  name text not null,
  mime_type text not null,
  size_bytes integer not null,
  width integer,
  height integer,
  -- Null while any record holds the file.
  unattached_since timestamptz
);
create index media_unattached on media (unattached_since) where unattached_since is not null;

create table media_links (
  company_id uuid not null references companies,
  media_key uuid not null references media,
  kind text not null,
  record_id uuid not null,
  primary key (media_key, kind, record_id)
);
create index media_links_by_record on media_links (record_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  user_id uuid not null references users,
  module text,
  kind text not null,
  params jsonb not null,
  record_id uuid,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notifications_by_user on notifications (user_id, created_at, id);
create index notifications_by_record on notifications (record_id);

create table jobs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  module text,
  kind text not null,
  payload jsonb not null,
  run_at timestamptz not null,
  attempts integer not null default 0
);
create index jobs_due on jobs (run_at);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  position bigint generated always as identity,
  -- Null for the operator's commands.
  actor_id uuid references users,
  action text not null,
  subject text not null,
  details jsonb not null,
  created_at timestamptz not null
);
create index audit_entries_by_company on audit_entries (company_id, position);
create index audit_entries_by_action on audit_entries (company_id, action);
`;
