export const translation = /* sql */ `
create table translations (
  company_id uuid not null references companies,
  engine text not null,
  source_hash text not null,
  target_lang text not null,
  sealed_text bytea not null,
  created_at timestamptz not null,
  primary key (company_id, engine, source_hash, target_lang)
);
create index translations_by_age on translations (created_at);
`;
