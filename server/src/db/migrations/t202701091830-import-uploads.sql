-- The file that an agent last previewed, so that corrections and the import need not send it again.
create table import_uploads (
  agent_id uuid primary key references users on delete cascade,
  file_id uuid not null unique references files,
  expires_at timestamptz not null
);
