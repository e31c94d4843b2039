-- Not hashed, since its agent prints it again. Like an event's QR token, it hangs at a public door.
create table standing_codes (
  agent_id uuid primary key references users on delete cascade,
  token text not null unique
);

-- The events for which an agent has switched their code on. One counts only while they host it.
create table standing_doors (
  agent_id uuid not null references users on delete cascade,
  event_id uuid not null references events on delete cascade,
  primary key (agent_id, event_id)
);
create index on standing_doors (event_id);
