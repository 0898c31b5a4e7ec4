export const documents = /* sql */ `
-- Each company's top folder has the company's id.
create table document_folders (
  id uuid primary key,
  company_id uuid not null references companies,
  parent_id uuid references document_folders,
  name text collate "und-x-icu" not null,
  name_key text not null,
  -- Both derived from the parents: "/Handbook/Safety", and the ids from the top down to this folder.
  path text not null,
  lineage uuid[] not null,
  target_group_ids uuid[] not null default '{}',
  editor_ids uuid[] not null default '{}',
  -- The item whose deletion put this one in the bin: itself, or a folder above it.
  bin_id uuid,
  binned_at timestamptz
);
create unique index document_folders_name_unique on document_folders (parent_id, name_key) where bin_id is null;
create index document_folders_by_parent on document_folders (parent_id);
create index document_folders_by_name on document_folders (company_id, name, id);
create index document_folders_restricted on document_folders (company_id) where target_group_ids <> '{}';
create index document_folders_edited on document_folders (company_id) where editor_ids <> '{}';

create table documents (
  id uuid primary key,
  company_id uuid not null references companies,
  folder_id uuid not null references document_folders,
  name text collate "und-x-icu" not null,
  name_key text not null,
  search_name text not null,
  target_group_ids uuid[] not null default '{}',
  -- A copy of the current version, so that lists sort and page on one index.
  version_id uuid not null unique,
  version integer not null,
  version_note text not null,
  media_key uuid not null,
  size_bytes integer not null,
  mime_type text not null,
  uploaded_at timestamptz not null,
  valid_until date,
  expiry_told boolean not null default false,
  always_on_device boolean not null default false,
  requires_reading boolean not null default false,
  -- Confirmations count from this version on. Null while reading was never required.
  confirm_from_version integer,
  due_on date,
  bin_id uuid,
  binned_at timestamptz,
  -- Deleted for good, with its files. The row stays to give its confirmations a name.
  is_purged boolean not null default false
);
create unique index documents_name_unique on documents (folder_id, name_key) where bin_id is null;
create index documents_by_name on documents (folder_id, name, id);
create index documents_by_date on documents (folder_id, uploaded_at, id);
create index documents_by_size on documents (folder_id, size_bytes, id);
create index documents_newest on documents (company_id, uploaded_at, id) include (search_name, version_id);
create index documents_search on documents using gin (search_name gin_trgm_ops) with (fastupdate = off);
create index documents_by_group on documents using gin (target_group_ids) with (fastupdate = off);
create index documents_with_report on documents (company_id) where confirm_from_version is not null;
create index documents_on_devices on documents (company_id) where always_on_device or requires_reading;
create index documents_binned on documents (company_id, bin_id) where bin_id is not null;

create table document_versions (
  id uuid primary key,
  company_id uuid not null references companies,
  document_id uuid not null references documents on delete cascade deferrable initially deferred,
  version integer not null,
  media_key uuid not null,
  size_bytes integer not null,
  mime_type text not null,
  note text not null,
  restored_from integer,
  uploader_id uuid not null references users,
  uploaded_at timestamptz not null,
  client_id uuid,
  unique (document_id, version),
  unique (uploader_id, client_id)
);

-- Shown to that person alone.
create table document_marks (
  company_id uuid not null references companies,
  user_id uuid not null references users,
  document_id uuid not null references documents on delete cascade,
  is_favourite boolean not null default false,
  opened_version integer,
  opened_at timestamptz,
  primary key (user_id, document_id)
);
create index document_marks_by_document on document_marks (document_id);

-- Evidence: never changed or deleted.
create table document_confirmations (
  company_id uuid not null references companies,
  document_id uuid not null references documents,
  user_id uuid not null references users,
  version integer not null,
  document_name text not null,
  confirmed_at timestamptz not null,
  primary key (document_id, user_id, version)
);
create index document_confirmations_by_user on document_confirmations (user_id, document_id, version);

-- A cohort is the people with the same groups, with or without this module. A row counts those whose latest
-- confirmation of a document is of that version or, without a document, the whole cohort.
create table document_reader_counts (
  company_id uuid not null references companies,
  document_id uuid references documents,
  version integer,
  -- A hash of the next two columns, which can be too long for an index.
  cohort uuid not null,
  group_ids uuid[] not null,
  modules text[] not null,
  count integer not null,
  unique nulls not distinct (company_id, document_id, version, cohort)
) with (fillfactor = 80);

-- The search index of each current version. A job fills and clears it in slices, hence no foreign keys.
-- Its rows stay uncompressed, since a search reads hundreds of them.
create table document_pages (
  company_id uuid not null,
  version_id uuid not null,
  page integer not null,
  text text not null,
  search_text text not null,
  primary key (version_id, page)
) with (toast_tuple_target = 8160);

-- A version's distinct folded words, separated by spaces, and the first page of each.
create table document_terms (
  company_id uuid not null,
  version_id uuid not null,
  slice integer not null,
  words text collate "C" not null,
  first_pages integer[] not null,
  primary key (version_id, slice)
) with (toast_tuple_target = 8160);
create index document_terms_by_word on document_terms using gin (string_to_array(words, ' ')) with (fastupdate = off);

-- Every word of a company's documents once, with the number of versions that hold it.
create table document_words (
  company_id uuid not null,
  word text collate "C" not null,
  uses integer not null,
  primary key (word, company_id)
) with (fillfactor = 80);
create index document_words_search on document_words using gin (word gin_trgm_ops) with (fastupdate = off);
`;
