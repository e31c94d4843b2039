alter table listings
  -- The name, firm and phone of its agent, as the feed gives them.
  add feed_credit jsonb,
  drop is_public,
  add is_public boolean not null generated always as
    (status <> 'draft' and not ended_as_draft and not hidden_for && '{moderated,not_for_display}') stored;

-- How far each of the feed's resources has been read. It commits with the page that it describes.
create table feed_walks (
  resource text primary key,
  source text not null,
  stage text check (stage in ('changes', 'sweep', 'removals')),
  next_link text,
  -- The newest timestamp seen, as the feed spelled it.
  cursor text,
  sweep integer not null default 0,
  sweep_due_at timestamptz not null,
  held_removals integer not null default 0,
  allowed_removals integer not null default 0,
  loaded_at timestamptz,
  synced_at timestamptz,
  swept_at timestamptz,
  failures integer not null default 0,
  last_error text,
  paused_until timestamptz
);

-- Every key that the feed has sent, used or not, for sweeps to compare with.
create table feed_records (
  -- The resource and the feed's key, as in Property/123.
  id text primary key,
  modified text not null,
  seen_in_sweep integer not null,
  -- Until when it matters if the record vanishes.
  live_until timestamptz,
  -- Why a home that is for sale could not be used.
  problem text
);
create index on feed_records (problem) where problem is not null;

create table feed_members (
  key text primary key,
  member_id text not null,
  name text not null,
  phone text not null,
  email text
);
create index on feed_members (member_id);

create table feed_homes (
  listing_id uuid primary key references listings on delete cascade,
  key text not null unique,
  member_id text not null,
  agent_email text,
  is_offered boolean not null,
  read_at timestamptz not null,
  media jsonb not null,
  -- Our photo for each of the media that has been copied.
  copies jsonb not null,
  photos_due_at timestamptz,
  photo_tries integer not null default 0
);
create index on feed_homes (member_id, read_at);
create index on feed_homes (photos_due_at) where photos_due_at is not null;

create table feed_open_houses (
  key text primary key,
  home_key text not null,
  -- As the feed spells them. Null once it is cancelled or gone.
  times jsonb,
  -- The times last acted on, so that a change made in the app stays until the feed's next one.
  applied jsonb,
  event_id uuid references events on delete set null
);
create index on feed_open_houses (home_key);
create index on feed_open_houses (event_id);

create table feed_claims (
  member_id text primary key,
  agent_id uuid not null references users on delete cascade
);
create index on feed_claims (agent_id);
