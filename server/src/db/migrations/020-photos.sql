create table photos (
  id uuid primary key default gen_random_uuid(),
  small bytea not null,
  large bytea not null,
  created_at timestamptz not null
);
