create table open_house_proposals (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  -- Copied from the listing, so that one index serves an agent's inbox.
  listing_agent_id uuid references users on delete set null,
  seller_id uuid not null references users on delete cascade,
  start timestamptz not null,
  "end" timestamptz not null,
  note text not null,
  status text not null default 'proposed' check (status in ('proposed', 'accepted', 'declined')),
  decline_reason text,
  event_id uuid unique references events,
  created_at timestamptz not null,
  check ("end" > start),
  check ((status = 'accepted') = (event_id is not null)),
  check ((status = 'declined') = (decline_reason is not null))
);
create index on open_house_proposals (listing_id, created_at, id);
create index on open_house_proposals (seller_id);
create index on open_house_proposals (listing_agent_id, status, start, id);

create table blocked_times (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  start timestamptz not null,
  "end" timestamptz not null,
  check ("end" > start),
  unique (listing_id, "end", start)
);
