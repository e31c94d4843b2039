create table reports (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  agent_id uuid references users on delete set null,
  seller_id uuid references users on delete set null,
  "from" date not null,
  "to" date not null,
  time_zone text not null,
  note text not null,
  -- The asking price that the opinions were about.
  price dollars not null,
  summary jsonb not null,
  sent_at timestamptz not null,
  check ("from" <= "to")
);
create index on reports (listing_id, sent_at, id);
create index on reports (seller_id, sent_at, id);
create index on reports (agent_id);

-- A report keeps what was said, and reads who said it from the visit. So it holds no name that
-- could outlive a deleted account.
create table report_visits (
  report_id uuid not null references reports on delete cascade,
  visit_id uuid not null references visits on delete cascade,
  feedback jsonb,
  primary key (report_id, visit_id)
);
create index on report_visits (visit_id);
