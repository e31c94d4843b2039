create table households (
  id uuid primary key default gen_random_uuid(),
  created_at timestamptz not null
);

create table household_members (
  id bigint primary key generated always as identity,
  household_id uuid not null references households,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null,
  left_at timestamptz
);
create index on household_members (household_id);
create index on household_members (user_id);
create unique index one_household_each on household_members (user_id) where left_at is null;

-- The newest membership of its author's household when it was shared. No later one reads it.
alter table private_notes add shared_up_to bigint;

-- A household's searches may overlap, and each member hears of each edition once.
create table household_matches (
  user_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  edition integer not null,
  primary key (listing_id, user_id)
);
create index on household_matches (user_id);
