create table showing_requests (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  buyer_id uuid not null references users on delete cascade,
  slots jsonb not null check (jsonb_array_length(slots) between 1 and 3),
  note text not null,
  status text not null default 'requested'
    check (status in ('requested', 'confirmed', 'declined', 'withdrawn')),
  event_id uuid unique references events,
  created_at timestamptz not null,
  check (status <> 'confirmed' or event_id is not null)
);
create index on showing_requests (listing_id, created_at);
create index on showing_requests (buyer_id, created_at);
