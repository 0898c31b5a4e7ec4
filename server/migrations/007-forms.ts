export const forms = /* sql */ `
create table form_templates (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  client_id uuid,
  title text collate "und-x-icu" not null,
  fields jsonb not null,
  approver_ids uuid[] not null,
  search_text text not null,
  unique (company_id, client_id)
);

create table form_submissions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  -- No foreign key: a submission holds a copy of the title and the fields, and outlives its template.
  template_id uuid not null,
  user_id uuid not null references users,
  client_id uuid,
  title text not null,
  fields jsonb not null,
  "values" jsonb not null,
  attachment_keys uuid[] not null,
  -- Follows the template until the decision.
  approver_ids uuid[] not null,
  status text not null default 'submitted' check (status in ('submitted', 'approved', 'rejected')),
  decided_by uuid references users,
  decision_comment text,
  decided_at timestamptz,
  created_at timestamptz not null,
  search_text text not null,
  unique (user_id, client_id)
);
create index form_submissions_by_approver on form_submissions using gin (approver_ids);
create index form_submissions_waiting on form_submissions (company_id, template_id) where status = 'submitted';
`;
