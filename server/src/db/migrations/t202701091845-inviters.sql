alter table invitations add inviter_id uuid references users on delete cascade;
create index on invitations (inviter_id);
