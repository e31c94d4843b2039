-- While one lasts, nothing but a panic alert makes the person's phone sound.
create table push_pauses (
  cause_id uuid primary key,
  user_id uuid not null references users on delete cascade,
  until timestamptz not null
);
create index on push_pauses (user_id);

insert into push_pauses
select id, agent_id, expires_at from alerts where kind = 'panic' and cleared_at is null;

alter table text_opt_outs rename phone_digest to phone_hash;
