alter table listings drop layout, drop city_key;
drop index search_by_price, search_zip_by_price, listings_price_id_idx;
drop function layouts_from, room_step, is_landmark;

-- The borough of New York, or the part of Boston, that a ZIP lies in.
create function district_of(zip text) returns text language sql immutable parallel safe
return case
  when left(zip, 3) in ('100', '101', '102') then 'Manhattan'
  when left(zip, 3) = '103' then 'Staten Island'
  when left(zip, 3) = '104' then 'Bronx'
  when left(zip, 3) = '112' then 'Brooklyn'
  when left(zip, 3) in ('111', '113', '114', '116') or zip in ('11004', '11005') then 'Queens'
  else '{
    "02108": "Beacon Hill", "02113": "North End", "02114": "Beacon Hill", "02116": "Back Bay",
    "02118": "South End", "02119": "Roxbury", "02120": "Mission Hill", "02121": "Dorchester",
    "02122": "Dorchester", "02124": "Dorchester", "02125": "Dorchester", "02126": "Mattapan",
    "02127": "South Boston", "02128": "East Boston", "02129": "Charlestown",
    "02130": "Jamaica Plain", "02131": "Roslindale", "02132": "West Roxbury", "02134": "Allston",
    "02135": "Brighton", "02136": "Hyde Park", "02210": "Seaport", "02215": "Fenway"
  }'::jsonb ->> zip
end;

-- A home whose mail goes to Astoria is in New York, and one in Dorchester is in Boston.
create function town_key(city text, zip text) returns text language sql immutable parallel safe
return case
  when district_of(zip) is null then city_key(city)
  when zip like '1%' then 'newyork'
  else 'boston'
end;

-- A place answers to its name alone, and with its state: {portland, "portland,ME"}.
create function with_state(key text, state text) returns text[] language sql immutable parallel safe
return case when key <> '' then array[key, key || ',' || state] end;

-- 'NYC; Portland, ME; 02139' gives {newyork, "portland,ME", 02139}.
create function place_keys(places text) returns text[]
language plpgsql immutable strict parallel safe set search_path from current as $$
declare
  aliases constant jsonb := '{"nyc": "newyork", "newyorkcity": "newyork", "thebronx": "bronx"}';
  place text;
  key text;
  keys text[] := '{}';
begin
  foreach place in array string_to_array(places, ';') loop
    key := city_key(regexp_replace(place, ', [A-Z]{2}$', ''));
    keys := keys || concat_ws(',', coalesce(aliases ->> key, key), substring(place, ', ([A-Z]{2})$'));
  end loop;
  return keys;
end $$;

-- '12 North Elm Street, Apt. 3' and '12 n elm st #3' have the same words.
create function address_words(address text) returns text[] language sql immutable strict parallel safe
return array(
  select coalesce('{
    "street": "st", "saint": "st", "avenue": "ave", "av": "ave", "road": "rd", "drive": "dr",
    "lane": "ln", "court": "ct", "place": "pl", "terrace": "ter", "boulevard": "blvd",
    "circle": "cir", "square": "sq", "parkway": "pkwy", "highway": "hwy", "trail": "trl",
    "mount": "mt", "fort": "ft", "north": "n", "south": "s", "east": "e", "west": "w",
    "northeast": "ne", "northwest": "nw", "southeast": "se", "southwest": "sw"
  }'::jsonb ->> word, word)
  from regexp_split_to_table(
    regexp_replace(lower(normalize(address, nfd)), '[\u0300-\u036f''’]|(\d)(?:st|nd|rd|th)\M', '\1', 'g'),
    '[^a-z0-9]+'
  ) word
  where word not in ('', 'unit', 'apt', 'apartment', 'suite', 'ste', 'mls', 'nyc', 'usa')
);

-- Every word must be there. The last may be half typed, unless it ends in a digit.
create function address_query(typed text) returns tsquery language sql immutable strict parallel safe
return (
  select regexp_replace(coalesce(string_agg(word, '&'), '0'), '[a-z]$', '\&:*')::tsquery
  from unnest(address_words(typed)) word
);

alter table listings
  add town_key text collate "C" not null generated always as (town_key(city, zip)) stored,
  -- Each place smaller than its town that the home is in.
  add local_keys text[] collate "C" not null generated always as (
    array_remove(array[zip], null)
    || with_state(nullif(city_key(city), town_key(city, zip)), state)
    || with_state(city_key(district_of(zip)), state)
    || with_state(city_key(neighborhood), state)
  ) stored,
  add address_words tsvector not null generated always as (array_to_tsvector(address_words(
    address || ' ' || city || ' ' || state || ' ' || coalesce(zip, '') || ' '
    || coalesce(district_of(zip), '') || ' ' || coalesce(mls_number, '')
  ))) stored;

-- An index tests its keys many times as fast as a row can be fetched, so the usual filters are keys.
-- Those that can span the region include the other filters too.
create index search_by_date on listings (listed_at, id, cents, bed_count, bath_count, type, state)
  include (lat, lng, square_feet, monthly_fees, parking_spaces, former_price, open_until)
  where in_search;
create index search_by_price on listings (cents, id, bed_count, bath_count, type, state)
  include (listed_at, lat, lng, square_feet, monthly_fees, parking_spaces, former_price, open_until)
  where in_search;
create index search_by_position on listings using gist (point(lng, lat))
  include (id, listed_at, cents, bed_count, bath_count, type, state,
    lat, lng, square_feet, monthly_fees, parking_spaces, former_price, open_until)
  where in_search;
create index search_town_by_date on listings
  (town_key, listed_at, id, cents, bed_count, bath_count, type, state) where in_search;
create index search_town_by_price on listings
  (town_key, cents, id, bed_count, bath_count, type, state) where in_search;
create index search_by_local_place on listings using gin (local_keys)
  with (fastupdate = off) where in_search;
create index search_by_address on listings using gin (address_words) where in_search;

create table known_places (
  name text not null,
  key text collate "C" not null generated always as (city_key(name)) stored,
  state text collate "C" not null,
  -- Null for a name that only a listing has given, which is known for as long as it has homes.
  population integer,
  primary key (key, state)
);
create index on known_places (state) where population is not null;

insert into known_places (name, state)
select distinct name, state from listings, unnest(array[city, neighborhood, zip]) name
where in_search and name is not null
on conflict do nothing;

alter table saved_searches
  drop city_key,
  drop place,
  add address text,
  add bounds text,
  add area text,
  add min_square_feet integer,
  add max_square_feet integer,
  add max_monthly_fees dollars,
  add min_parking integer,
  add max_days_listed integer,
  add has_price_cut boolean check (has_price_cut),
  add open_this_weekend boolean check (open_this_weekend);

alter table saved_searches
  add places text[] collate "C" generated always as (place_keys(city)) stored,
  add address_query tsquery generated always as (address_query(address)) stored,
  add min_cents bigint generated always as (coalesce(min_price * 100, 0)) stored,
  add max_cents bigint generated always as (coalesce(max_price * 100, 1e17)) stored,
  add view box generated always as (bounds::box) stored,
  add outline polygon generated always as (area::polygon) stored,
  -- The narrowest places that it names. A listing is tried only against the searches of its places.
  add watched text[] collate "C" not null generated always as (
    coalesce(place_keys(zip), place_keys(city), array[coalesce(state, '')])
  ) stored;

create unique index saved_searches_once on saved_searches (
  buyer_id, places, state, zip, address, bounds, md5(area), min_price, max_price, min_beds,
  min_baths, type, min_square_feet, max_square_feet, max_monthly_fees, min_parking,
  max_days_listed, has_price_cut, open_this_weekend
) nulls not distinct;
create index on saved_searches using gin (watched) with (fastupdate = off);

-- The start of the weekend that a match is for, where the search asks for an open house.
alter table search_matches add weekend timestamptz;
alter table household_matches add weekend timestamptz;
