create table contacts (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid not null references users on delete cascade,
  name text not null check (name <> ''),
  phone phone_number,
  email text,
  tags text[] not null,
  notes text not null,
  source text not null check (source in ('manual', 'import', 'visit', 'lead')),
  -- The named visit that it was filed from, and goes with.
  visit_id uuid references visits on delete cascade,
  -- The name, and every field, without case, accents or punctuation.
  sort_name text not null,
  search_text text not null,
  created_at timestamptz not null,
  constraint one_contact_per_number unique (agent_id, phone),
  check ((source = 'visit') = (visit_id is not null))
);
create index on contacts (agent_id, sort_name, id);
create index on contacts (agent_id, email) where email is not null;
create index on contacts (visit_id) where visit_id is not null;
