-- An agent's star and note on a visit, which nobody else sees.
create table visit_notes (
  visit_id uuid references visits on delete cascade,
  agent_id uuid references users on delete cascade,
  is_starred boolean not null default false,
  note text,
  noted_at timestamptz not null,
  primary key (visit_id, agent_id)
);
create index on visit_notes (agent_id);

-- An agent and an admin each undo only their own hiding.
alter table feedback add comment_hidden_by text[] not null default '{}', add agent_context text;
update feedback set comment_hidden_by = '{admin}' where is_comment_hidden;
alter table feedback
  drop is_comment_hidden,
  add is_comment_hidden boolean not null generated always as (comment_hidden_by <> '{}') stored;
