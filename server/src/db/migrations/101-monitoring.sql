-- Counts by day, not single views: the time of a view could be matched with an anonymous check-in.
create table screen_views (
  day date not null,
  route text not null,
  views bigint not null,
  primary key (day, route)
);

create table app_errors (
  id uuid primary key default gen_random_uuid(),
  platform text not null check (platform in ('ios', 'android', 'web')),
  route text not null,
  message text not null,
  frames text[] not null,
  count bigint not null,
  last_seen_at timestamptz not null,
  unique (platform, route, message)
);
create index on app_errors (last_seen_at, id);
