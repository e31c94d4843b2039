-- They may still hold unsent entries, and they have seen the event's attendees.
create table former_hosts (
  event_id uuid not null references events,
  host_id uuid not null references users on delete cascade,
  primary key (event_id, host_id)
);
create index on former_hosts (host_id);
