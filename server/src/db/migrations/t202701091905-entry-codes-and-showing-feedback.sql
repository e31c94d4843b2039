create table entry_code_releases (
  request_id uuid primary key references showing_requests on delete cascade,
  releaser_id uuid not null references users on delete cascade
);
create index on entry_code_releases (releaser_id);

-- These two outlive the request, which goes with its buyer's account.
create table entry_code_looks (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  event_id uuid not null references events on delete cascade,
  agent_id uuid references users on delete set null,
  outside_agent jsonb,
  looked_at timestamptz not null
);
create index on entry_code_looks (listing_id, looked_at, id);
create index on entry_code_looks (agent_id);

create table showing_feedback (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  event_id uuid not null unique references events on delete cascade,
  agent_id uuid references users on delete set null,
  outside_agent jsonb,
  overall integer not null check (overall between 1 and 5),
  condition integer not null check (condition between 1 and 5),
  price_opinion text not null check (price_opinion in ('low', 'fair', 'high')),
  interest text not null check (interest in ('none', 'maybe', 'strong')),
  comment text not null,
  created_at timestamptz not null
);
create index on showing_feedback (listing_id, created_at);
create index on showing_feedback (agent_id);

create table showing_feedback_asks (
  request_id uuid primary key references showing_requests on delete cascade,
  remind_at timestamptz
);
create index on showing_feedback_asks (remind_at) where remind_at is not null;
