create table photos (
  id uuid primary key default gen_random_uuid(),
  small bytea not null,
  large bytea not null,
  -- When pruning next asks whether anything still shows it.
  review_at timestamptz not null
);
create index on photos (review_at);

-- JPEG does not compress further.
alter table photos alter small set storage external, alter large set storage external;
