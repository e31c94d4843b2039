create table favorites (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  created_at timestamptz not null,
  unique (listing_id, buyer_id)
);
create index on favorites (buyer_id, created_at, id);

create table reactions (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  reaction text not null check (reaction in ('like', 'dislike')),
  updated_at timestamptz not null,
  unique (listing_id, buyer_id)
);
create index on reactions (buyer_id, updated_at, id);

create table private_notes (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  note text not null check (char_length(note) between 1 and 2000),
  updated_at timestamptz not null,
  unique (listing_id, buyer_id)
);
create index on private_notes (buyer_id, updated_at, id);
