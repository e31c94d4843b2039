-- A seller sees anonymous visits as far back as the agent who invited them. Null is from the start.
alter table listing_parties add sees_since timestamptz check (part = 'seller' or sees_since is null);

create or replace view selling_sides as
select listing_id, user_id,
  case part when 'seller' then coalesce(sees_since, '-infinity') else joined_at end as since
from listing_parties
union all
select party.listing_id, mate.user_id, greatest(party.joined_at, own.joined_at, mate.joined_at)
from listing_parties party
join team_members own on own.user_id = party.user_id
join team_members mate on mate.team_id = own.team_id
where party.part not in ('seller', 'teammate')
  and greatest(party.joined_at, own.joined_at, mate.joined_at) <= least(own.left_at, mate.left_at, 'infinity');
