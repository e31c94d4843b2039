-- "Nguyễn Đức-Anh" as it is typed on a plain keyboard: "nguyen duc anh".
create function plain_name(name text) returns text language sql immutable parallel safe
return lower(translate(
  regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'), 'ĐđŁłØøı’-', 'DdLlOoi'' '
));

drop index users_lower_idx, users_to_tsvector_idx;
create index on users (plain_name(display_name) text_pattern_ops);
create index on users using gin (to_tsvector('simple', plain_name(display_name)));
