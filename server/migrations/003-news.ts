export const news = /* sql */ `
create table news_posts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  author_id uuid not null references users,
  client_id uuid,
  title text not null,
  body text not null,
  image_keys uuid[] not null,
  attachments jsonb not null,
  target_group_ids uuid[] not null,
  pinned boolean not null,
  allow_comments boolean not null,
  published_at timestamptz not null,
  search_text text not null,
  unique (author_id, client_id)
);
create index news_posts_newest on news_posts (company_id, published_at, id);
create index news_posts_pinned on news_posts (company_id, published_at, id) where pinned;
create index news_posts_by_group on news_posts using gin (target_group_ids) with (fastupdate = off);
create index news_posts_search on news_posts using gin (search_text gin_trgm_ops);

create table news_likes (
  company_id uuid not null references companies,
  post_id uuid not null references news_posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);

create table news_comments (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  post_id uuid not null references news_posts on delete cascade,
  author_id uuid not null references users,
  client_id uuid,
  text text not null,
  created_at timestamptz not null,
  unique (post_id, author_id, client_id)
);
create index news_comments_in_order on news_comments (post_id, created_at, id);
`;
