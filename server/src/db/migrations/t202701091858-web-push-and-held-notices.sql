-- For a browser's subscription, whose endpoint is then the token.
alter table push_tokens add web_keys jsonb;

-- Past their sender's limit: in the activity list already, and pushed later if still the last word.
create table held_notices (
  notification_id uuid primary key references notifications on delete cascade,
  position bigint generated always as identity,
  -- A keyed hash of the sender and the reader.
  limit_key text not null,
  release_at timestamptz not null
);
create index on held_notices (limit_key);
