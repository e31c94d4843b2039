-- As for a visitor's comment, an agent and an admin each undo only their own hiding.
alter table showing_feedback add comment_hidden_by text[] not null default '{}', add agent_context text;
update showing_feedback set comment_hidden_by = '{admin}' where is_comment_hidden;
alter table showing_feedback
  drop is_comment_hidden,
  add is_comment_hidden boolean not null generated always as (comment_hidden_by <> '{}') stored;
