create table tours (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('showings', 'open_houses')),
  agent_id uuid references users on delete set null,
  buyer_id uuid references users on delete set null,
  client_name text,
  start timestamptz not null,
  until timestamptz not null,
  time_zone text not null,
  stay_minutes integer not null,
  origin jsonb,
  delays jsonb not null default '[]',
  resumes_at timestamptz,
  sent_at timestamptz,
  cancelled_at timestamptz
);
create index on tours (agent_id, until);
create index on tours (buyer_id, until);

create table tour_stops (
  id uuid primary key default gen_random_uuid(),
  tour_id uuid not null references tours on delete cascade,
  added_order bigint not null generated always as identity,
  listing_id uuid references listings on delete cascade,
  place jsonb,
  arrangement text not null check (arrangement in ('request', 'by_hand', 'agreed', 'open_house')),
  request_id uuid references showing_requests on delete set null,
  start timestamptz,
  "end" timestamptz,
  begun_at timestamptz,
  why_left_out text,
  openings jsonb not null default '[]',
  removed_at timestamptz,
  check (num_nonnulls(listing_id, place) = 1)
);
create index on tour_stops (tour_id);
create index on tour_stops (listing_id);
create index on tour_stops (request_id) where request_id is not null;

create table stop_thoughts (
  stop_id uuid not null references tour_stops on delete cascade,
  user_id uuid not null references users on delete cascade,
  reaction text check (reaction in ('like', 'dislike')),
  reacted_at timestamptz,
  note text,
  noted_at timestamptz,
  shared_up_to bigint,
  primary key (stop_id, user_id)
);
create index on stop_thoughts (user_id);

alter table alerts add stop_id uuid references tour_stops on delete set null;
create index on alerts (stop_id) where stop_id is not null;
