create table net_sheets (
  listing_id uuid primary key references listings on delete cascade,
  figures jsonb not null default '{}',
  -- The county and town that the agent confirmed, with the place that the listing then gave.
  confirmed jsonb
);

create type offer_actor as enum ('sender', 'listing_agent');

-- An offer outlasts its sender's and its buyer's accounts, since none may vanish on the seller.
create table offers (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  place integer not null,
  road text not null,
  sender_id uuid references users on delete set null,
  buyer_id uuid references users on delete set null,
  buyer_name text not null,
  agent_name text,
  agent_firm text,
  -- An email address or a mobile number, for an agent with no account.
  send_to text,
  is_in_house boolean not null,
  terms jsonb not null,
  version integer not null default 1,
  counter jsonb,
  overwrites jsonb not null default '{}',
  status text not null default 'received',
  -- When the answer to a counter or to a request for best and final is due.
  due_at timestamptz,
  closing_id uuid references closings on delete set null,
  received_at timestamptz not null,
  revised_at timestamptz not null,
  unique (listing_id, place)
);
create index on offers (sender_id, received_at, id);
create index on offers (buyer_id);
create index on offers (closing_id);

create table offer_entries (
  id bigint generated always as identity primary key,
  offer_id uuid not null references offers on delete cascade,
  kind text not null,
  at timestamptz not null,
  actor offer_actor,
  terms jsonb,
  note text
);
create index on offer_entries (offer_id, id);

create table offer_files (
  id uuid primary key default gen_random_uuid(),
  offer_id uuid not null references offers on delete cascade,
  file_id uuid not null references files,
  name text not null,
  sha256 text not null,
  actor offer_actor not null,
  attached_at timestamptz not null
);
create index on offer_files (offer_id);
create index on offer_files (file_id);

-- One row for each announcement.
create table offer_calls (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  news text not null,
  deadline timestamptz not null,
  instructions text,
  is_latest boolean not null default true,
  is_sent boolean not null default false
);
create index on offer_calls (listing_id);
create unique index on offer_calls (listing_id) where is_latest;

create table offer_call_recipients (
  offer_call_id uuid not null references offer_calls on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (offer_call_id, user_id)
);
create index on offer_call_recipients (user_id);
