alter table listings
  -- The name, brokerage and phone of its real agent, for a home that agent_id only hosts at.
  add listed_by jsonb,
  -- Each reason for which it is kept out of search, whatever its status.
  add hidden_for text[] not null default '{}',
  add in_search boolean not null generated always as
    (status = 'active' and listed_by is null and cardinality(hidden_for) = 0) stored,
  -- Closed or withdrawn without ever having been published.
  add ended_as_draft boolean not null default false,
  add is_public boolean not null generated always as (status <> 'draft' and not ended_as_draft) stored;

create function note_ended_draft() returns trigger language plpgsql as $$
begin
  update listings set ended_as_draft = not ended_as_draft where id = new.id;
  return null;
end $$;

-- With a trigger that ran before it, every update would compute every generated column again.
create trigger note_ended_draft after update of status on listings for each row
when (not old.is_public and new.ended_as_draft <> (new.status in ('closed', 'withdrawn')))
execute function note_ended_draft();

-- A home that was ever active has had an asking price. One entered as under offer has not, and is
-- known to have been public only by what happened to it.
update listings set ended_as_draft = true
where status = 'withdrawn' and relisted_at is null
  and not exists (
    select from listing_editions
    where listing_id = listings.id and num_nonnulls(asking_price, former_price) > 0
  )
  and not exists (select from favorites where listing_id = listings.id)
  and not exists (select from showing_requests where listing_id = listings.id)
  and not exists (select from offer_alerts where listing_id = listings.id)
  and not exists (select from closings where listing_id = listings.id);

update listings set hidden_for = '{agent_rejected}'
where agent_id in (select user_id from agent_profiles where status = 'rejected');

drop index search_by_date, search_by_price, search_city_by_date, search_city_by_price,
  search_zip_by_date, search_zip_by_price, search_by_layout, search_state_by_layout,
  search_city_by_layout, search_city_names, listings_listed_at_id_idx, listings_price_id_idx,
  listings_city_key_listed_at_id_idx, listings_city_key_price_id_idx;

create index search_by_date on listings
  (listed_at, id, cents, bed_count, bath_count, type, state, open_until) where in_search;
create index search_by_price on listings
  (price, id, bed_count, bath_count, type, state, open_until) where in_search;
create index search_city_by_date on listings
  (city_key, listed_at, id, cents, bed_count, bath_count, type, state, open_until) where in_search;
create index search_city_by_price on listings
  (city_key, price, id, bed_count, bath_count, type, state, open_until) where in_search;
create index search_zip_by_date on listings
  (zip, listed_at, id, cents, bed_count, bath_count, type, state, open_until) where in_search;
create index search_zip_by_price on listings
  (zip, price, id, bed_count, bath_count, type, state, open_until) where in_search;

create index search_by_layout on listings
  (layout, price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at) where in_search;
create index search_state_by_layout on listings
  ((state || layout), price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at, layout) where in_search;
create index search_city_by_layout on listings
  ((city_key || layout), price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at, layout, city_key) where in_search;

create index search_city_names on listings (city_key, state) where in_search;

create index on listings (listed_at, id) where in_search and is_landmark(id);
create index on listings (price, id) where in_search and is_landmark(id);
create index on listings (city_key, listed_at, id) where in_search and is_landmark(id);
create index on listings (city_key, price, id) where in_search and is_landmark(id);
