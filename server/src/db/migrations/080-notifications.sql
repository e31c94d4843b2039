create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  about_user_id uuid references users on delete cascade,
  type text not null,
  title text not null,
  body text not null,
  route text not null,
  data jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  push_status text not null default 'no_device'
    check (push_status in ('silenced', 'no_device', 'pending', 'accepted', 'failed')),
  -- The sessions whose device has accepted the push, which a retry leaves out.
  pushed_to uuid[] not null default '{}'
);
create index on notifications (user_id, created_at, id);
create index on notifications (user_id) where read_at is null;
create index on notifications (about_user_id) where about_user_id is not null;
create index on notifications (created_at);

create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade
);
create index on push_tokens (session_id);
create index on push_tokens (user_id);

create table silenced_kinds (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  primary key (user_id, kind)
);
