alter table visits
  add kind text not null default 'buyer' check (kind in ('buyer', 'neighbor', 'agent', 'agent_with_clients')),
  add party_size smallint not null default 1 check (party_size >= 1),
  add has_home_to_sell boolean not null default false,
  -- For the host. An address that a guest leaves for the app alone is never here.
  add email text,
  -- The words that they agreed to at checked_in_at. Null means no consent to email.
  add email_consent_wording text,
  add door_answers jsonb not null default '[]',
  add constraint email_only_if_reachable check (email is null or not (anonymous or represented)),
  add constraint consent_needs_email check (email_consent_wording is null or email is not null),
  add constraint home_to_sell_means_named check (not (anonymous and has_home_to_sell));

-- A row's words never change, and it outlives its agent, for the sake of queued sign-ins.
create table door_questions (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid references users on delete set null,
  position smallint,
  prompt text not null,
  choices text[] not null,
  required boolean not null
);
create index on door_questions (agent_id, position);

create table door_settings (
  agent_id uuid primary key references users on delete cascade,
  named_first boolean not null
);
