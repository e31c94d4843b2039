-- An answer belongs to the engagement, whatever becomes of its end or of the timer's switch.
delete from timer_checks where ctid not in (
  select distinct on (agent_id, event_id) ctid from timer_checks
  order by agent_id, event_id, settled_at is null, event_end desc
);
alter table timer_checks
  drop column event_end,
  drop constraint timer_checks_agent_id_fkey,
  drop constraint timer_checks_event_id_fkey,
  add foreign key (agent_id) references users on delete cascade,
  add primary key (agent_id, event_id);
alter table timer_checks rename event_id to engagement_id;

-- Hosts whom someone else replaced during an event. They may still be at the home.
create table relieved_hosts (
  agent_id uuid not null references users on delete cascade,
  event_id uuid not null references events on delete cascade,
  relieved_at timestamptz not null,
  primary key (agent_id, event_id)
);

-- The link in a contact's text has a token of its own, which goes when they are removed.
alter table alert_recipients
  drop constraint alert_recipients_pkey,
  add primary key (alert_id, phone),
  add token text unique,
  add all_clear_id uuid references notifications on delete set null;
create index on alert_recipients (all_clear_id);

create table alert_texts (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid not null,
  phone phone_number not null,
  is_all_clear boolean not null,
  body text not null,
  outcome text check (outcome in ('accepted', 'refused', 'opted_out', 'try_again')),
  is_withdrawn boolean not null default false,
  sending_until timestamptz,
  unique (alert_id, phone, is_all_clear),
  foreign key (alert_id, phone) references alert_recipients on delete cascade
);

alter table notifications
  add is_withdrawn boolean not null default false,
  add sending_until timestamptz;
create index on notifications (user_id) where sending_until is not null;

-- A reinstalled iPhone registers the same token again, and old news of its death must not drop it.
alter table push_tokens add registration_id uuid not null unique default gen_random_uuid();
