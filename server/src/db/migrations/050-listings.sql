create table listings (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid references users on delete set null,
  seller_id uuid references users on delete set null,
  address text not null,
  city text not null,
  state text not null check (state ~ '^[A-Z]{2}$'),
  zip text check (zip ~ '^[0-9]{5}$'),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  time_zone text not null,
  price dollars not null check (price > 0),
  beds integer check (beds >= 0),
  baths double precision check (baths >= 0),
  type text not null check (type in ('single', 'condo', 'multi', 'land')),
  photos uuid[] not null default '{}' check (cardinality(photos) <= 20),
  cover_photo_id uuid generated always as (photos[1]) stored,
  description text not null default '',
  status text not null check (status in ('draft', 'active', 'under_offer', 'closed', 'withdrawn')),
  mls_number text,
  square_feet integer check (square_feet > 0),
  -- The facts that disclosures turn on. Null means that nobody has said.
  year_built integer,
  has_hoa boolean,
  has_septic boolean,
  has_well boolean,
  is_waterfront boolean,
  -- When it last came onto the market, if that was after it was entered.
  relisted_at timestamptz,
  listed_at timestamptz not null generated always as (coalesce(relisted_at, created_at)) stored,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check ((lat is null) = (lng is null)),
  check (zip is not null or status not in ('active', 'under_offer')),
  unique (agent_id, mls_number)
);
create index on listings (agent_id, created_at, id);
create index on listings (seller_id) where seller_id is not null;
create index on listings using gin (photos);

create table seller_invites (
  listing_id uuid primary key references listings on delete cascade,
  code_hash text not null unique,
  expires_at timestamptz not null
);
