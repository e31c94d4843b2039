-- A visitor's consent is read from the visit itself, so that it goes when the visit's number does.
create index on visits (phone) where phone is not null;

-- Consent given on an eCard, or to the agent in person.
create table text_consents (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid not null references users on delete cascade,
  phone phone_number not null,
  wording text not null,
  given_at timestamptz not null,
  by_agent boolean not null
);
create index on text_consents (agent_id, phone);

-- An opt-out outlives the contact and the person's account, so it holds a digest of the number.
create table text_opt_outs (
  agent_id uuid not null references users on delete cascade,
  phone_digest text not null,
  opted_out_at timestamptz not null,
  primary key (agent_id, phone_digest)
);

create table text_templates (
  agent_id uuid not null references users on delete cascade,
  kind text not null,
  message text not null,
  primary key (agent_id, kind)
);

create table text_runs (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings,
  -- That listing, or its event or offer alert.
  subject_id uuid not null,
  kind text not null,
  message text not null,
  created_at timestamptz not null
);
create index on text_runs (agent_id, created_at, id);

-- No name or number is copied here, so a deletion or an opt-out applies in the middle of a run.
create table text_turns (
  run_id uuid not null references text_runs on delete cascade,
  position integer not null,
  visit_id uuid references visits on delete cascade,
  contact_id uuid references contacts on delete cascade,
  recipient_id uuid not null generated always as (coalesce(visit_id, contact_id)) stored,
  state text not null default 'waiting' check (state in ('waiting', 'opened', 'copied', 'skipped')),
  primary key (run_id, position),
  check (num_nonnulls(visit_id, contact_id) = 1)
);
create index on text_turns (visit_id) where visit_id is not null;
create index on text_turns (contact_id) where contact_id is not null;
