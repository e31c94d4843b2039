create table emergency_contacts (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid not null references users on delete cascade,
  slot smallint not null check (slot between 1 and 3),
  name text not null,
  phone phone_number not null,
  unique (agent_id, slot),
  unique (agent_id, phone)
);

-- A row for each agent whose timer is on.
create table safety_timers (
  agent_id uuid primary key references users on delete cascade,
  since timestamptz not null
);

-- The end is part of the key, so that an event that moves is timed afresh.
create table timer_checks (
  agent_id uuid not null references safety_timers on delete cascade,
  event_id uuid not null references events,
  event_end timestamptz not null,
  reminded_at timestamptz,
  settled_at timestamptz,
  primary key (agent_id, event_id, event_end)
);
create index on timer_checks (event_end);

create index on events ("end") where cancelled_at is null;

create table alerts (
  id uuid primary key,
  agent_id uuid not null references users on delete cascade,
  event_id uuid references events,
  kind text not null check (kind in ('panic', 'timer', 'test')),
  token text not null unique,
  fired_at timestamptz not null,
  -- An alert that waited for a signal can arrive after one that was fired later.
  arrival_order bigint generated always as identity,
  expires_at timestamptz not null,
  cleared_at timestamptz
);
create index on alerts (agent_id);
create index on alerts (expires_at);

-- The contacts as they were when the alert was fired.
create table alert_recipients (
  alert_id uuid not null references alerts on delete cascade,
  slot smallint not null,
  name text not null,
  phone phone_number not null,
  user_id uuid references users on delete set null,
  notification_id uuid references notifications on delete set null,
  primary key (alert_id, slot)
);
create index on alert_recipients (user_id);
create index on alert_recipients (notification_id);

create index on notifications (id) where data ? 'location';

-- One point for each agent, and never a trail.
create table agent_points (
  agent_id uuid primary key references users on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  taken_at timestamptz not null
);
