create table agent_profiles (
  user_id uuid primary key references users on delete cascade,
  license_no text not null,
  member_id text not null,
  state text not null check (state ~ '^[A-Z]{2}$'),
  brokerage text not null,
  phone phone_number not null,
  photo_id uuid references photos on delete set null,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  rejection_reason text,
  agent_code text not null unique check (length(agent_code) = 6),
  applied_at timestamptz not null
);
create index on agent_profiles (status, applied_at, user_id);
create index on agent_profiles (state, upper(license_no)) where status = 'verified';
create index on agent_profiles (photo_id) where photo_id is not null;
