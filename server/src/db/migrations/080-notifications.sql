create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null,
  title text not null,
  body text not null,
  route text not null,
  data jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, created_at, id);
