-- A row finds its listing by MLS number, or with none by address, in any letter case.
create index on listings (agent_id, lower(mls_number));
create index on listings (agent_id, lower(address));

-- What imports last wrote to a listing. A fact that now differs from this was edited in the app.
create table imported_facts (
  listing_id uuid primary key references listings on delete cascade,
  facts jsonb not null,
  -- The starts of the events that they made, so that one moved or cancelled in the app stays so.
  open_houses jsonb not null
);

-- A status can go and come back, as when an offer falls through. It is still the app's after that.
create function disown_imported_status() returns trigger language plpgsql as $$
begin
  update imported_facts set facts = facts - 'status' where listing_id = new.id;
  return null;
end $$;

create trigger disown_imported_status after update of status on listings
for each row when (old.status <> new.status) execute function disown_imported_status();

create table running_imports (
  agent_id uuid primary key references users on delete cascade,
  share double precision not null check (share between 0 and 1)
);
