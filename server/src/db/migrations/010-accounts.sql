create domain dollars as numeric check (value >= 0 and scale(value) <= 2);
create domain phone_number as text check (value ~ '^\+[1-9][0-9]{4,19}$');

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('buyer', 'seller', 'agent')),
  display_name text not null check (display_name <> ''),
  email text unique,
  -- Only a number that a code has proved.
  phone phone_number unique,
  password_hash text,
  is_admin boolean not null default false,
  created_at timestamptz not null,
  check (email is not null or phone is not null)
);
create index on users (id) where is_admin;
-- For an admin's list of people, and its search by the start of a name or an email.
create index on users (created_at, id);
create index on users (lower(display_name) text_pattern_ops);
create index on users (email text_pattern_ops);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- The key is a keyed hash of the purpose and the recipient, so no number or address is kept here.
create table one_time_codes (
  key text primary key,
  code_hash text not null,
  tries_left integer not null check (tries_left >= 0),
  expires_at timestamptz not null
);
create index on one_time_codes (expires_at);

create table tries (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index on tries (expires_at);
