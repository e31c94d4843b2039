create table events (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  host_id uuid references users on delete set null,
  handed_over_at timestamptz,
  type text not null check (type in ('open_house', 'private')),
  start timestamptz not null,
  "end" timestamptz not null,
  capacity integer check (capacity > 0),
  cancelled_at timestamptz,
  qr_token text not null,
  check_in_code text not null unique,
  -- When the timer next tells open screens of a new status, and reminds those who RSVP'd.
  announce_at timestamptz,
  remind_at timestamptz,
  check ("end" > start),
  unique (id, listing_id)
);
create index on events (listing_id, start);
create index on events (listing_id, "end");
create index on events (host_id, "end");
create index on events (announce_at) where announce_at is not null;
create index on events (remind_at) where remind_at is not null;

create table rsvps (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  buyer_id uuid not null references users on delete cascade,
  cancelled boolean not null default false,
  created_at timestamptz not null,
  unique (event_id, buyer_id)
);
create index on rsvps (buyer_id, created_at);
