create table visits (
  id uuid primary key,
  event_id uuid not null,
  listing_id uuid not null,
  buyer_id uuid references users on delete set null,
  guest boolean not null,
  guest_name text,
  anonymous boolean not null,
  anon_code text references anon_codes,
  represented boolean not null,
  buyer_agent_id uuid references agent_profiles on delete set null,
  outside_agent_name text,
  outside_agent_phone phone_number,
  profile_snapshot jsonb not null,
  phone phone_number,
  -- The words that they agreed to at checked_in_at. Null means no consent to texts.
  consent_wording text,
  checked_in_at timestamptz not null,
  arrived_at timestamptz not null,
  foreign key (event_id, listing_id) references events (id, listing_id),
  constraint anonymous_means_nameless check (not anonymous or num_nonnulls(buyer_id, guest_name, phone) = 0),
  constraint code_never_beside_name check (anonymous = (anon_code is not null)),
  constraint represented_means_no_phone check (not represented or phone is null),
  constraint agent_means_represented
    check (represented or num_nonnulls(buyer_agent_id, outside_agent_name, outside_agent_phone) = 0),
  constraint consent_needs_phone check (consent_wording is null or phone is not null),
  check (checked_in_at <= arrived_at)
);
create index on visits (event_id, checked_in_at, id);
create index on visits (listing_id, checked_in_at, id);
create index on visits (buyer_id) where buyer_id is not null;
create index on visits (buyer_agent_id) where buyer_agent_id is not null;

create table removed_visits (id uuid primary key);

-- With spare_visit_owners, the only record of whose an anonymous visit is.
create table visit_owners (
  visit_id uuid primary key references visits on delete cascade,
  event_id uuid not null,
  buyer_id uuid not null references users on delete cascade,
  awaits_reminder boolean not null default true,
  constraint one_visit_per_event unique (buyer_id, event_id)
);
create index on visit_owners (visit_id) where awaits_reminder;

-- A guest visit claimed by an account that had one already. Kept only to untie it on deletion.
create table spare_visit_owners (
  visit_id uuid primary key references visits on delete cascade,
  buyer_id uuid not null references users on delete cascade
);
create index on spare_visit_owners (buyer_id);

create table feedback (
  id uuid primary key default gen_random_uuid(),
  visit_id uuid not null unique references visits on delete cascade,
  listing_id uuid not null references listings,
  overall smallint not null check (overall between 1 and 5),
  condition smallint not null check (condition between 1 and 5),
  price_opinion text not null check (price_opinion in ('low', 'fair', 'high')),
  interest text not null check (interest in ('none', 'maybe', 'strong')),
  comment text not null check (char_length(comment) <= 500),
  created_at timestamptz not null,
  edited_at timestamptz not null,
  check (edited_at >= created_at)
);

-- For "I'm here", which looks for the nearest live event.
create index listings_by_position on listings using gist (point(lng, lat));
