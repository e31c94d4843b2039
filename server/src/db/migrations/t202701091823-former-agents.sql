-- An agent who was once linked still knows the buyer by name.
create table agents_ever_linked (
  buyer_id uuid not null references users on delete cascade,
  agent_id uuid not null references users on delete cascade,
  primary key (buyer_id, agent_id)
);
create index on agents_ever_linked (agent_id);

insert into agents_ever_linked
select user_id, agent_id from buyer_profiles where agent_id is not null
union
select visit_owners.buyer_id, buyer_agent_id from visit_owners join visits on visits.id = visit_id
where buyer_agent_id is not null;

-- An agent's view of a client's visits ends with the link.
delete from notifications
where type = 'client_checked_in' and not exists (
  select from buyer_profiles link
  where link.user_id = about_user_id and link.agent_id = notifications.user_id
);
