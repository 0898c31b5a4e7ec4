export const allowance = /* sql */ `
-- What a person stores is summed from this index alone.
create index media_by_uploader on media (uploader_id) include (size_bytes, thumbnail_bytes);
`;
