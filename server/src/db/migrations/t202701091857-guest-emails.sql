-- Addresses left for the app alone. No reply, count or hint for a selling side is made from it.
create table guest_emails (
  id uuid primary key default gen_random_uuid(),
  -- Null once it has unsubscribed or grown old.
  address text,
  -- What its page is about: a guest link, or for an RSVP an event.
  subject_id uuid not null,
  listing_id uuid not null references listings on delete cascade,
  visit_id uuid references visits on delete cascade,
  left_at timestamptz not null,
  confirmed_at timestamptz,
  awaits_reminder boolean not null default true,
  unique (subject_id, address)
);
create index on guest_emails (listing_id);
create index on guest_emails (visit_id);
create index on guest_emails (left_at) where address is not null;
create index on guest_emails (id) where awaits_reminder and confirmed_at is not null and visit_id is not null;

-- Its token comes from the browser and this link's id, not from the browser and the event.
alter table guest_links add is_extra boolean not null default false;

alter table rsvps add guest_email_id uuid unique references guest_emails on delete cascade;

-- So that a fan-out which runs again mails nobody twice.
alter table offer_alerts add is_emailed boolean not null default false;
