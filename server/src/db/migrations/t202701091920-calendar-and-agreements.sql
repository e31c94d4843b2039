create table calendar_feeds (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Null for the person's own calendar.
  team_id uuid references teams on delete cascade
);
create index on calendar_feeds (user_id);
create index on calendar_feeds (team_id) where team_id is not null;

create table buyer_agreements (
  id uuid primary key,
  agent_id uuid not null references users on delete cascade,
  buyer_id uuid not null references users on delete cascade,
  shared_up_to bigint,
  kind text not null check (kind in ('exclusive', 'non_exclusive', 'touring')),
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  pay_basis text not null check (pay_basis in ('percent', 'flat', 'hourly')),
  pay numeric not null check (pay >= 0),
  file_id uuid references files,
  file_name text,
  remind_at timestamptz
);
create index on buyer_agreements (agent_id, ends_on);
create index on buyer_agreements (buyer_id);
create index on buyer_agreements (file_id);
create index on buyer_agreements (remind_at) where remind_at is not null;
