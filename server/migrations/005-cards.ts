export const cards = /* sql */ `
create table card_settings (
  company_id uuid primary key references companies,
  designs_off text[] not null default '{}',
  value_names text[] not null default '{}'
);

create table card_designs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  occasion text not null,
  artwork jsonb not null,
  created_at timestamptz not null
);
create index card_designs_by_company on card_designs (company_id, created_at);

-- What the sender wrote. A recipient sees nothing of it before their row in "cards" exists.
create table card_letters (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  from_id uuid not null references users,
  client_id uuid not null,
  -- A cancelled letter stays, emptied, so that a late resend of its client_id cannot bring it back.
  status text not null check (status in ('scheduled', 'delivered', 'undeliverable', 'cancelled')),
  design text not null,
  occasion text not null,
  -- A copy of a company design's, so that the card keeps its look.
  artwork jsonb,
  message text not null,
  search_text text not null,
  value text,
  -- The people and groups as picked. recipient_ids has the groups resolved.
  chosen jsonb not null default '{"toIds": [], "signerIds": [], "signerGroups": []}',
  to_groups jsonb not null default '[]',
  recipient_ids uuid[] not null,
  missed_ids uuid[] not null default '{}',
  -- How many of recipient_ids have their copy.
  handed_out integer not null default 0,
  opened_count integer not null default 0,
  wall text not null check (wall in ('private', 'offered', 'taken-down')),
  -- Set while at least one recipient agrees.
  shown_at timestamptz,
  deliver_at timestamptz not null,
  constraint card_letters_sent_once unique (from_id, client_id)
);
create index card_letters_by_sender on card_letters (from_id, deliver_at, id);
create index card_letters_scheduled on card_letters (company_id) where status = 'scheduled';
create index card_letters_on_wall on card_letters (company_id, shown_at, id) where shown_at is not null;

create table card_signers (
  company_id uuid not null references companies,
  letter_id uuid not null references card_letters,
  user_id uuid not null references users,
  note text not null default '',
  signed_at timestamptz,
  primary key (letter_id, user_id)
);
create index card_signers_by_user on card_signers (user_id);

create table cards (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  letter_id uuid not null references card_letters,
  from_id uuid not null,
  to_id uuid not null references users,
  sent_at timestamptz not null,
  read_at timestamptz,
  thanks text,
  agreed_at timestamptz,
  is_removed boolean not null default false,
  -- Set while a report is open.
  reported_at timestamptz,
  report_reason text,
  constraint cards_delivered_once unique (letter_id, to_id)
);
create index cards_received on cards (to_id, sent_at, id);
create index cards_sent on cards (from_id, sent_at, id);
create index cards_agreed on cards (letter_id, agreed_at) where agreed_at is not null;
create index cards_reported on cards (company_id, reported_at, id) where reported_at is not null;

-- Delivered letters, by the company's month at their delivery.
create table card_totals (
  company_id uuid not null references companies,
  month text not null,
  occasion text not null,
  value text,
  count integer not null,
  unique nulls not distinct (company_id, month, occasion, value)
);

create table card_applause (
  company_id uuid not null references companies,
  letter_id uuid not null references card_letters,
  user_id uuid not null references users,
  primary key (letter_id, user_id)
);
`;
