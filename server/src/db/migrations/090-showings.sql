create table showing_requests (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  -- Copied from the listing, so that one index serves an agent's inbox.
  listing_agent_id uuid references users on delete set null,
  buyer_id uuid not null references users on delete cascade,
  -- True only when the buyer had no agent on asking, and so was told that the agent would see it.
  shares_contact boolean not null default false,
  slots jsonb not null check (jsonb_array_length(slots) between 1 and 3),
  note text not null,
  status text not null default 'requested'
    check (status in ('requested', 'confirmed', 'declined', 'withdrawn')),
  suggested_start timestamptz,
  suggested_end timestamptz,
  decline_reason text,
  event_id uuid unique references events,
  created_at timestamptz not null,
  check (status <> 'confirmed' or event_id is not null),
  check ((suggested_start is null) = (suggested_end is null) and suggested_end > suggested_start)
);
create index on showing_requests (listing_id, created_at);
create index on showing_requests (buyer_id, created_at);
create index on showing_requests (listing_agent_id, created_at, id);
create index on showing_requests (listing_agent_id, created_at, id)
  where status = 'requested' and suggested_start is null;
