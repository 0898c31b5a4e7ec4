export const surveys = /* sql */ `
create table surveys (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  client_id uuid,
  title text not null,
  anonymous boolean not null,
  questions jsonb not null,
  target_group_ids uuid[] not null,
  closes_at timestamptz not null,
  -- The title and the questions, never an answer.
  search_text text not null,
  response_count integer not null default 0,
  tallies jsonb not null default '[]',
  unique (company_id, client_id)
);
create index surveys_by_closing on surveys (company_id, closes_at, id);

-- Who has answered, and nothing else: no time, no id of its own.
create table survey_participations (
  company_id uuid not null references companies,
  survey_id uuid not null references surveys on delete cascade,
  user_id uuid not null references users,
  primary key (survey_id, user_id)
);

-- Many responses to a row, in random order, so that neither row order nor xmin belongs to one of them.
create table survey_boxes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  survey_id uuid not null references surveys on delete cascade,
  is_sealed boolean not null,
  responses jsonb not null
);
create index survey_boxes_by_survey on survey_boxes (survey_id, is_sealed);

-- A closed survey's written answers in alphabetical order, copied from its boxes by one statement for each question.
create table survey_texts (
  company_id uuid not null references companies,
  survey_id uuid not null references surveys on delete cascade,
  question_id uuid not null,
  position integer not null,
  text text not null,
  user_id uuid,
  primary key (survey_id, question_id, position)
);
`;
