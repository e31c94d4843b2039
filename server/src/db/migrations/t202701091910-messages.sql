-- A thread says what it is about. Who is in it follows from that, each time someone writes.
create table threads (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('household', 'sellers', 'agents', 'visit')),
  listing_id uuid references listings on delete cascade,
  visit_id uuid unique references visits on delete cascade,
  -- The buyer's agent.
  agent_id uuid references users on delete cascade,
  household_id uuid references households on delete cascade,
  -- A client who has no household.
  client_id uuid references users on delete cascade,
  -- The one agent with whom a visitor talks.
  host_id uuid references users on delete set null,
  stage text not null default 'empty' check (stage in ('empty', 'greeted', 'open')),
  constraint one_thread_each
    unique nulls not distinct (listing_id, visit_id, agent_id, household_id, client_id)
);
create index on threads (agent_id);
create index on threads (household_id);
create index on threads (client_id);
create index on threads (host_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  -- Null for a visitor, whether or not they have an account.
  sender_id uuid references users on delete cascade,
  text text not null,
  listing_id uuid references listings on delete set null,
  attachment_kind text check (attachment_kind in ('photo', 'pdf')),
  file_name text,
  file_id uuid references files,
  small_file_id uuid references files,
  is_hidden boolean not null default false,
  sent_at timestamptz not null,
  check (num_nonnulls(attachment_kind, file_name, file_id) in (0, 3))
);
create index on messages (thread_id);
create index on messages (sender_id);
create index on messages (listing_id) where listing_id is not null;
create index on messages (file_id) where file_id is not null;
create index on messages (small_file_id) where small_file_id is not null;

-- In these tables a person is an account's id or, for a visitor, their visit's.
create table thread_readers (
  thread_id uuid not null references threads on delete cascade,
  person_id uuid not null,
  user_id uuid references users on delete cascade check (user_id = person_id),
  joined_at timestamptz not null,
  last_message_at timestamptz not null,
  last_position integer not null default 0,
  read_position integer not null default 0,
  revision integer not null default 0,
  is_muted boolean not null default false,
  primary key (thread_id, person_id)
);
create index on thread_readers (person_id, last_message_at, thread_id);
create index on thread_readers (person_id) where read_position < last_position;
create index on thread_readers (user_id);

-- Each reader's own log.
create table thread_logs (
  thread_id uuid not null,
  person_id uuid not null,
  position integer not null,
  message_id uuid not null references messages on delete cascade,
  primary key (thread_id, person_id, position),
  foreign key (thread_id, person_id) references thread_readers on delete cascade
);
create index on thread_logs (message_id);

create table blocks (
  blocker_id uuid not null,
  blocked_id uuid not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

create table shared_names (
  thread_id uuid not null references threads on delete cascade,
  agent_id uuid not null references users on delete cascade,
  name text not null,
  message_id uuid not null unique references messages on delete cascade,
  -- It goes with the visitor's account, also one that claims the visit later.
  contact_id uuid references contacts on delete set null,
  primary key (thread_id, agent_id)
);
create index on shared_names (agent_id);
create index on shared_names (contact_id);
