-- The private links of those who signed in on the door page.
create table guest_links (
  token_hash text primary key,
  event_id uuid not null references events,
  -- Null once the visit has been folded into the one that its owner's account had already.
  visit_id uuid unique references visits on delete cascade,
  checked_in_at timestamptz not null,
  -- The browser that it was made in, until someone signs in there or claims it.
  browser_hash text
);
create index on guest_links (browser_hash) where browser_hash is not null;
