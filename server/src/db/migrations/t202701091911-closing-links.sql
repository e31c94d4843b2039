create table closing_files (
  id uuid primary key default gen_random_uuid(),
  closing_id uuid not null references closings on delete cascade,
  -- A file outlasts its step, which the other side may remove.
  milestone_id uuid references milestones on delete set null,
  file_id uuid not null references files,
  name text not null,
  sha256 text not null,
  side side not null,
  is_shared boolean not null default false,
  uploader_id uuid references users on delete set null,
  attached_at timestamptz not null
);
create index on closing_files (closing_id);
create index on closing_files (milestone_id);
create index on closing_files (file_id);
create index on closing_files (uploader_id);

-- Those who take part by private link, such as an attorney or the lender.
create table closing_participants (
  id uuid primary key default gen_random_uuid(),
  closing_id uuid not null references closings on delete cascade,
  role closing_role not null,
  name text not null,
  -- An email address or a mobile number.
  send_to text,
  invited_by side not null,
  unique (closing_id, invited_by, role, name)
);
