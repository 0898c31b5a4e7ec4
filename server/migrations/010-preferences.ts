export const preferences = /* sql */ `
create table notification_preferences (
  user_id uuid primary key references users,
  company_id uuid not null references companies,
  muted_modules text[] not null default '{}',
  quiet_hours jsonb
);
`;
