create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users on delete cascade,
  city text,
  city_key text collate "C" generated always as (city_key(city)) stored,
  state text check (state ~ '^[A-Z]{2}$'),
  zip text check (zip ~ '^[0-9]{5}$'),
  min_price dollars,
  max_price dollars check (max_price >= min_price),
  min_beds integer check (min_beds > 0),
  min_baths double precision check (min_baths > 0),
  type text check (type in ('single', 'condo', 'multi', 'land')),
  -- The narrowest place that it names. A listing is tried only against the searches of its places.
  place text collate "C" not null
    generated always as (coalesce(zip, city_key(city), state, '')) stored,
  created_at timestamptz not null,
  last_notified_at timestamptz,
  -- Set while matches wait.
  digest_due_at timestamptz
  -- Room in each page lets last_notified_at change with no write to the indexes.
) with (fillfactor = 85);
create unique index on saved_searches
  (buyer_id, city_key, state, zip, min_price, max_price, min_beds, min_baths, type)
  nulls not distinct;
create index on saved_searches (place, id);
create index on saved_searches (digest_due_at) where digest_due_at is not null;

-- A listing starts a new edition when its price changes or it returns to the market.
create table listing_editions (
  listing_id uuid primary key references listings on delete cascade,
  edition integer not null default 1,
  -- Null while it is off the market.
  asking_price dollars,
  former_price dollars
);

-- A search hears of each edition once.
create table search_matches (
  search_id uuid not null references saved_searches on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  edition integer not null,
  is_waiting boolean not null default true,
  primary key (listing_id, search_id)
);
create index on search_matches (search_id, is_waiting);
