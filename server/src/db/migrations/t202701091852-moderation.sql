create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  admin_id uuid references users on delete set null,
  action text not null,
  -- Names are read through these references, so that none outlives its account.
  about_user_id uuid references users on delete set null,
  detail text,
  created_at timestamptz not null
);
create index on audit_entries (created_at, id);
create index on audit_entries (admin_id);
create index on audit_entries (about_user_id);

-- One for each thing that has been reported, however many people reported it.
create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  subject_id uuid not null,
  -- As it read when the case was opened, so that an edit destroys no evidence.
  text text not null,
  route text,
  author_id uuid references users on delete set null,
  status text not null check (status in ('open', 'hidden', 'dismissed')),
  opened_at timestamptz not null,
  unique (kind, subject_id)
);
create index on moderation_cases (status, opened_at, id);
create index on moderation_cases (author_id);

create table abuse_reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references moderation_cases on delete cascade,
  reporter_id uuid references users on delete set null,
  reason text not null,
  note text,
  created_at timestamptz not null,
  unique (case_id, reporter_id)
);
create index on abuse_reports (reporter_id);

alter table users add is_suspended boolean not null default false;
alter table feedback add is_comment_hidden boolean not null default false;

-- A generated column's expression cannot be altered, and the trigger reads this one.
drop trigger note_ended_draft on listings;
alter table listings
  drop is_public,
  add is_public boolean not null generated always as
    (status <> 'draft' and not ended_as_draft and 'moderated' <> all(hidden_for)) stored;
create trigger note_ended_draft after update of status on listings for each row
when ((old.status = 'draft' or old.ended_as_draft)
  and new.ended_as_draft <> (new.status in ('closed', 'withdrawn')))
execute function note_ended_draft();
