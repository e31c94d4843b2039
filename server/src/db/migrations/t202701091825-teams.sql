-- Whose a visitor who left a number is to follow up. With a team, it stays when the agent goes.
create table leads (
  visit_id uuid primary key references visits on delete cascade,
  agent_id uuid not null references users on delete cascade,
  team_id uuid references teams
);
create index on leads (agent_id);
create index on leads (team_id) where team_id is not null;

insert into leads (visit_id, agent_id)
select visits.id, agent_id from visits join listings on listings.id = listing_id
where phone is not null and agent_id is not null;

-- A host who leaves the listing loses the consoles of its past events, and keeps the credit.
alter table events add former_host_id uuid references users on delete set null;
create index on events (former_host_id) where former_host_id is not null;

-- Opt-outs are copied between teammates, so each row says how its number was hashed.
alter table text_opt_outs add salt text not null default '';
update text_opt_outs set salt = agent_id;

-- A sale is to the credit of those who were its listing's agents at this moment.
alter table closings add closed_at timestamptz;
update closings set closed_at = greatest(closing_on, created_at) where status = 'closed';

-- An agent's teammates stay on the selling side when that agent's own rows are deleted.
alter table listing_parties drop constraint listing_parties_part_check,
  add check (part in ('lead', 'co_agent', 'seller', 'host', 'teammate'));

create or replace view selling_sides as
select listing_id, user_id, case part when 'seller' then '-infinity' else joined_at end as since
from listing_parties
union all
select party.listing_id, mate.user_id, greatest(party.joined_at, own.joined_at, mate.joined_at)
from listing_parties party
join team_members own on own.user_id = party.user_id
join team_members mate on mate.team_id = own.team_id
where party.part not in ('seller', 'teammate')
  and greatest(party.joined_at, own.joined_at, mate.joined_at) <= least(own.left_at, mate.left_at, 'infinity');
