-- A follow-up email, or a lead for a CRM. It is about a named visit, or a message in a timeline.
create table deliveries (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  agent_id uuid not null references users on delete cascade,
  visit_id uuid references visits on delete cascade,
  entry_id uuid references contact_entries on delete cascade,
  -- Of the rows that share it, only one is sent.
  dedupe_key text not null,
  state text not null default 'waiting'
    check (state in ('waiting', 'sending', 'sent', 'unconfirmed', 'failed', 'skipped')),
  reason text,
  attempts integer not null default 0,
  at timestamptz not null,
  check (num_nonnulls(visit_id, entry_id) = 1),
  unique (visit_id, kind, agent_id)
);
create index on deliveries (agent_id, kind, state);
create index on deliveries (entry_id) where entry_id is not null;
create index on deliveries (dedupe_key);

create table follow_up_templates (
  agent_id uuid references users on delete cascade,
  kind text,
  subject text not null,
  body text not null,
  days integer not null,
  postal_address text,
  on_since timestamptz,
  primary key (agent_id, kind),
  constraint on_needs_address check (on_since is null or postal_address is not null)
);

-- It holds no address, and outlasts the visit, so that an old email's link still works.
create table unsubscribe_links (
  id uuid primary key,
  agent_id uuid references users on delete set null,
  visit_id uuid references visits on delete set null,
  address_hash text not null
);
create index on unsubscribe_links (agent_id);
create index on unsubscribe_links (visit_id);

create table crm_connections (
  agent_id uuid primary key references users on delete cascade,
  kind text not null,
  label text not null,
  encrypted_target text not null,
  problem text,
  connected_at timestamptz not null,
  tested_at timestamptz
);
