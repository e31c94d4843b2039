create table teams (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  created_at timestamptz not null
);

-- Here and in the tables of parties, a row stays when the person leaves.
create table team_members (
  id bigint primary key generated always as identity,
  team_id uuid not null references teams,
  user_id uuid not null references users on delete cascade,
  seat text not null check (seat in ('lead', 'agent', 'assistant')),
  joined_at timestamptz not null,
  left_at timestamptz
);
create index on team_members (team_id);
create index on team_members (user_id);
create unique index one_team_each on team_members (user_id) where left_at is null;
create unique index one_team_lead on team_members (team_id) where seat = 'lead' and left_at is null;

alter table listings add team_id uuid references teams;
create index on listings (team_id, created_at, id) where team_id is not null;

create table listing_parties (
  id bigint primary key generated always as identity,
  listing_id uuid not null references listings on delete cascade,
  user_id uuid not null references users on delete cascade,
  part text not null check (part in ('lead', 'co_agent', 'seller', 'host')),
  -- A host takes part in one event alone.
  event_id uuid references events,
  joined_at timestamptz not null,
  left_at timestamptz,
  check ((part = 'host') = (event_id is not null))
);
create index on listing_parties (listing_id);
create index on listing_parties (user_id, part, listing_id);
create unique index one_part_each on listing_parties (listing_id, user_id)
  where left_at is null and part <> 'host';

insert into listing_parties (listing_id, user_id, part, joined_at)
select id, agent_id, 'lead', created_at from listings where agent_id is not null;

-- A seller joined no sooner than the last report to someone else.
insert into listing_parties (listing_id, user_id, part, joined_at)
select id, seller_id, 'seller', greatest(created_at, (
  select max(sent_at) from reports
  where listing_id = listings.id and reports.seller_id is distinct from listings.seller_id
))
from listings where seller_id is not null
on conflict do nothing;

-- Until now a host heard of their clients' visits to the home's other events, so they join now.
insert into listing_parties (listing_id, user_id, part, event_id, joined_at, left_at)
select listing_id, hosts.host_id, 'host', event_id, now(),
  case when hosts.host_id is distinct from events.host_id then now() end
from (select event_id, host_id from former_hosts union select id, host_id from events) hosts
join events on events.id = event_id
join listings on listings.id = listing_id
where hosts.host_id is not null and hosts.host_id is distinct from agent_id;

-- The listing names its lead agent. However that is written, the history follows.
create function record_lead_agent() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    update listing_parties set left_at = new.updated_at
    where listing_id = new.id and left_at is null
      and (part = 'lead' or user_id = new.agent_id and part <> 'host');
  end if;
  insert into listing_parties (listing_id, user_id, part, joined_at)
  select new.id, new.agent_id, 'lead', new.updated_at where new.agent_id is not null;
  return null;
end $$;

create trigger record_first_lead_agent after insert on listings
for each row execute function record_lead_agent();
create trigger record_next_lead_agent after update of agent_id on listings
for each row when (new.agent_id is distinct from old.agent_id) execute function record_lead_agent();

create view present_parties as
select listing_id, user_id, part, joined_at, id as position
from listing_parties where left_at is null and part <> 'host'
union all
select listings.id, user_id, case seat when 'assistant' then seat else 'team_' || seat end, joined_at, null
from listings join team_members using (team_id) where left_at is null;

-- Everyone who is or ever was a home's agent, co-agent, host or seller, and those agents' teams.
create view selling_sides as
select listing_id, user_id, case part when 'seller' then '-infinity' else joined_at end as since
from listing_parties
union all
select party.listing_id, mate.user_id, greatest(party.joined_at, own.joined_at, mate.joined_at)
from listing_parties party
join team_members own on own.user_id = party.user_id
join team_members mate on mate.team_id = own.team_id
where party.part <> 'seller'
  and greatest(party.joined_at, own.joined_at, mate.joined_at) <= least(own.left_at, mate.left_at, 'infinity');

create table closing_parties (
  id bigint primary key generated always as identity,
  closing_id uuid not null references closings,
  user_id uuid not null references users on delete cascade,
  part text not null check (part in ('buyer')),
  joined_at timestamptz not null,
  left_at timestamptz
);
create index on closing_parties (user_id);
create unique index on closing_parties (closing_id, user_id) where left_at is null;

insert into closing_parties (closing_id, user_id, part, joined_at)
select id, buyer_id, 'buyer', created_at from closings where buyer_id is not null;

create table invitations (
  id uuid primary key default gen_random_uuid(),
  code_hash text not null unique,
  kind text not null,
  -- What it is an invitation to, such as a listing or a team.
  subject_id uuid not null,
  expires_at timestamptz not null
);
create index on invitations (subject_id);
create index on invitations (expires_at);

insert into invitations (code_hash, kind, subject_id, expires_at)
select code_hash, 'seller', listing_id, expires_at from seller_invites;

drop table former_hosts, seller_invites;
alter table listings drop seller_id;
alter table closings drop agent_id, drop buyer_id;
alter table showing_requests drop listing_agent_id;
alter table open_house_proposals drop listing_agent_id;
