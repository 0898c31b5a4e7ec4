export const backup = /* sql */ `
-- One row for each backup under way. While there is one, the bytes of deleted files stay.
create table blob_holds (
  id uuid primary key default gen_random_uuid(),
  held_until timestamptz not null
);
`;
