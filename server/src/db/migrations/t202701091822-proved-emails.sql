-- No earlier account has proved its address. A pending one takes its place once a code proves it.
alter table users add email_proved_at timestamptz, add pending_email text;

-- Links that were taken off an account when it may have changed hands, until its owner answers.
create table paused_links (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  -- What the link led to, such as a phone number or an agent's id.
  subject text not null,
  title text not null,
  detail text not null,
  about_user_id uuid references users on delete cascade
);
create index on paused_links (user_id);
create index on paused_links (about_user_id) where about_user_id is not null;
