create table closings (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings,
  -- A listing's first sale is 1. Each that falls through makes room for the next.
  attempt integer not null,
  agent_id uuid references users on delete set null,
  buyer_id uuid references users on delete set null,
  status text not null default 'open' check (status in ('open', 'closed', 'fell_through')),
  accepted_on date not null,
  closing_on date not null,
  mortgage jsonb not null,
  invite_hash text unique,
  invite_expires_at timestamptz,
  created_at timestamptz not null,
  check (closing_on >= accepted_on),
  check ((invite_hash is null) = (invite_expires_at is null)),
  unique (listing_id, attempt),
  unique (id, listing_id)
);
create unique index one_open_closing on closings (listing_id) where status = 'open';
create index on closings (agent_id, status);
create index on closings (buyer_id) where buyer_id is not null;

create table milestones (
  id uuid primary key default gen_random_uuid(),
  closing_id uuid not null,
  listing_id uuid not null,
  kind text not null check (kind in ('step', 'loan_estimate', 'closing_disclosure', 'closing')),
  title text not null,
  due date not null,
  done boolean not null default false,
  follows_closing boolean not null,
  -- When its next reminder goes out. Null after the last.
  remind_at timestamptz,
  foreign key (closing_id, listing_id) references closings (id, listing_id)
);
create index on milestones (closing_id, due);
create unique index on milestones (closing_id, kind) where kind <> 'step';
create index on milestones (remind_at) where remind_at is not null and not done;
