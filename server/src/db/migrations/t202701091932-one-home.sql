-- What every spelling of an address has in common: its digits and its first letter. It only narrows
-- the rows that listings/identity.ts compares.
create function address_hint(address text) returns text language sql immutable parallel safe
return regexp_replace(address, '\D', '', 'g') || coalesce(substring(lower(address) from '[a-z]'), '');

drop index listings_agent_id_lower_idx1;
create index listings_of_agent_by_address on listings (agent_id, address_hint(address))
  where agent_id is not null;
create index listings_by_address on listings ((zip || address_hint(address)));

-- The listing that stands for this one in search.
alter table listings add twin_of uuid references listings on delete set null;
create index on listings (twin_of) where twin_of is not null;

alter table imported_facts add former_numbers text[] not null default '{}';

-- With its end too, an open house that a file moved can be told from one changed in the app.
update imported_facts set open_houses = (
  select jsonb_agg(jsonb_build_object('start', began, 'end', coalesce((
    select to_char(max("end") at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') from events
    where events.listing_id = imported_facts.listing_id and start = began::timestamptz
  ), began)))
  from jsonb_array_elements_text(open_houses) began
) where open_houses <> '[]';

create table import_answers (
  agent_id uuid not null references users on delete cascade,
  -- A hash of the file's header.
  shape text not null,
  answers jsonb not null,
  primary key (agent_id, shape)
);
