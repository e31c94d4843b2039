alter table showing_feedback add is_comment_hidden boolean not null default false;
