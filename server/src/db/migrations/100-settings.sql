-- What an admin can change while the server runs. A missing row means the built-in default.
create table settings (
  name text primary key,
  value jsonb not null
);
