create index on users using gin (to_tsvector('simple', replace(display_name, '-', ' ')));
