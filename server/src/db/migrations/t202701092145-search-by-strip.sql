-- The map is cut into strips, east to west, each about two kilometers tall.
create function strip_of(lat float8) returns integer language sql immutable parallel safe
return floor(lat * 50)::integer;

-- Unlike a GiST index, a B-tree tests the usual filters without building a row for each home.
drop index search_by_position;
create index search_by_position on listings
  (strip_of(lat), lng, cents, bed_count, bath_count, type, state)
  include (id, listed_at, lat, square_feet, monthly_fees, parking_spaces, former_price, open_until)
  where in_search;
