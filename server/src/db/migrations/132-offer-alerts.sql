create table offer_alerts (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  sender_id uuid references users on delete set null,
  message text not null check (char_length(message) between 1 and 500),
  seller_approved boolean not null check (seller_approved),
  sent_at timestamptz not null
);
create index on offer_alerts (listing_id, sent_at, id);
create index on offer_alerts (sender_id);

-- So that each person is told once. No reply is made from it.
create table offer_alert_recipients (
  offer_alert_id uuid not null references offer_alerts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (offer_alert_id, user_id)
);
create index on offer_alert_recipients (user_id);
