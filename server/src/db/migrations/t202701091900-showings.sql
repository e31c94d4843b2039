create table showing_rules (
  listing_id uuid primary key references listings on delete cascade,
  approval text not null default 'agent' check (approval in ('agent', 'sellers', 'none')),
  notice_hours integer not null default 0,
  hours jsonb,
  minutes integer not null default 30,
  allows_overlap boolean not null default false,
  weekly_blocks jsonb not null default '[]',
  instructions text,
  encrypted_entry_code text
);

-- Sellers with no account.
create table showing_approvers (
  id uuid primary key,
  link_id uuid not null unique references private_links on delete cascade,
  send_to text
);

alter table events add host_attends boolean not null default true;

alter table showing_requests
  alter buyer_id drop not null,
  add kind text not null default 'showing' check (kind in ('showing', 'inspection', 'appraisal')),
  add asked_by text not null default 'buyer' check (asked_by in ('buyer', 'agent', 'link', 'phone')),
  add client_name text,
  add agent_id uuid references users on delete set null,
  add outside_agent jsonb,
  add send_to text,
  add minutes integer not null default 30,
  add remind_at timestamptz,
  add sellers_until timestamptz,
  add late_minutes integer,
  add is_under_way boolean not null default false,
  add outcome text check (outcome in ('left', 'no_show', 'over', 'unseen')),
  add check (agent_id is null or outside_agent is null);

update showing_requests set outcome = 'over'
where status = 'confirmed' and event_id in (select id from events where "end" <= now());

create index on showing_requests (agent_id) where agent_id is not null;
create index on showing_requests (remind_at) where remind_at is not null;
create index on showing_requests (sellers_until) where sellers_until is not null;
create index on showing_requests (event_id) where status = 'confirmed' and outcome is null;
