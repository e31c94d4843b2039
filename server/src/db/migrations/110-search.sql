-- "St. Petersburg", "saint petersburg" and "ST PETERSBURG" are one city.
create function city_key(city text) returns text language sql immutable parallel safe
return regexp_replace(
  regexp_replace(lower(normalize(city, nfd)), '\m(?:(s)ain|(f)or|(m)oun)t\M', '\1\2\3t', 'g'),
  '[^a-z0-9]', '', 'g'
);

alter table listings
  add city_key text collate "C" not null generated always as (city_key(city)) stored,
  -- Type, beds and baths as one of a few hundred values. search/layouts.ts lists them.
  add layout text collate "C" not null generated always as (
    type || least(coalesce(beds, 0), 8)::text || least(floor(coalesce(baths, 0)), 6)::int::text
  ) stored;

-- Each holds every column that a search filters by, so only the homes on the page are fetched.
create index search_by_date on listings (listed_at, id)
  include (price, beds, baths, type, state) where status = 'active';
create index search_by_price on listings (price, id)
  include (listed_at, beds, baths, type, state) where status = 'active';
create index search_by_layout on listings (layout, price, id)
  include (listed_at, beds, baths, type, state) where status = 'active';
create index search_state_by_layout on listings ((state || layout), price, id)
  include (listed_at, beds, baths, type, state, layout) where status = 'active';

create index search_city_by_date on listings (city_key, listed_at, id)
  include (price, beds, baths, type, state) where status = 'active';
create index search_city_by_price on listings (city_key, price, id)
  include (listed_at, beds, baths, type, state) where status = 'active';
create index search_city_by_layout on listings ((city_key || layout), price, id)
  include (listed_at, beds, baths, type, state, city_key, layout) where status = 'active';

create index search_zip_by_date on listings (zip, listed_at, id)
  include (price, beds, baths, type, state) where status = 'active';
create index search_zip_by_price on listings (zip, price, id)
  include (listed_at, beds, baths, type, state) where status = 'active';

create index search_city_names on listings (city_key, state) where status = 'active';

create index search_open_houses on events (start) include (listing_id, "end")
  where type = 'open_house' and cancelled_at is null;
