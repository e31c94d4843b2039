drop index search_by_date, search_by_price, search_city_by_date, search_city_by_price,
  search_zip_by_date, search_zip_by_price;
alter table listings drop layout;

create function room_step(rooms float8) returns int language sql immutable parallel safe
return width_bucket(coalesce(rooms, 0), '{1, 2, 3, 4, 5, 6, 8, 12}'::float8[]);

-- What searches filter by, in forms that are quick to compare.
alter table listings alter type type text collate "C", alter state type text collate "C";
alter table listings
  add cents bigint not null generated always as (price * 100) stored,
  add bed_count integer not null generated always as (coalesce(beds, 0)) stored,
  add bath_count float8 not null generated always as (coalesce(baths, 0)) stored,
  -- Type, beds and baths as one of a few hundred values.
  add layout text collate "C" not null
    generated always as (type || room_step(beds)::text || room_step(baths)::text) stored;

-- No open house of the home ends later. It spares a search from looking up most homes' events.
alter table listings add open_until timestamptz;
update listings set open_until = last_end
from (select listing_id, max("end") as last_end from events where type = 'open_house' group by 1) open
where id = listing_id;

create function extend_open_until() returns trigger language plpgsql as $$
begin
  update listings set open_until = new."end"
  where id = new.listing_id and (open_until is null or open_until < new."end");
  return null;
end $$;

create trigger extend_open_until after insert or update of "end", type on events
for each row when (new.type = 'open_house') execute function extend_open_until();

-- Every layout that has this type, if one is given, and could have this many rooms or more.
create function layouts_from(wanted text, beds int, baths float8) returns setof text
language plpgsql immutable as $$
begin
  return query select type || bed_step || bath_step
  from unnest('{single, condo, multi, land}'::text[]) type,
    generate_series(room_step(beds), room_step('infinity')) bed_step,
    generate_series(room_step(baths), room_step('infinity')) bath_step
  where type = coalesce(wanted, type);
end $$;

-- Every filter is a key, since an index tests its keys many times as fast as included columns.
-- Those by date hold the price as cents, so that the planner cannot swap one order for the other.
create index search_by_date on listings
  (listed_at, id, cents, bed_count, bath_count, type, state, open_until) where status = 'active';
create index search_by_price on listings
  (price, id, bed_count, bath_count, type, state, open_until) where status = 'active';
create index search_city_by_date on listings
  (city_key, listed_at, id, cents, bed_count, bath_count, type, state, open_until) where status = 'active';
create index search_city_by_price on listings
  (city_key, price, id, bed_count, bath_count, type, state, open_until) where status = 'active';
create index search_zip_by_date on listings
  (zip, listed_at, id, cents, bed_count, bath_count, type, state, open_until) where status = 'active';
create index search_zip_by_price on listings
  (zip, price, id, bed_count, bath_count, type, state, open_until) where status = 'active';

create index search_by_layout on listings
  (layout, price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at) where status = 'active';
create index search_state_by_layout on listings
  ((state || layout), price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at, layout) where status = 'active';
create index search_city_by_layout on listings
  ((city_key || layout), price, id, bed_count, bath_count, type, state, open_until)
  include (listed_at, layout, city_key) where status = 'active';

-- One home in 256. Counting these finds a place far down an order without going there.
create function is_landmark(id uuid) returns boolean language sql immutable parallel safe
return uuid_hash(id) % 256 = 0;

create index on listings (listed_at, id) where status = 'active' and is_landmark(id);
create index on listings (price, id) where status = 'active' and is_landmark(id);
create index on listings (city_key, listed_at, id) where status = 'active' and is_landmark(id);
create index on listings (city_key, price, id) where status = 'active' and is_landmark(id);

create index open_houses_by_listing on events (listing_id, start, "end")
  where type = 'open_house' and cancelled_at is null;
