alter table visits
  -- By Add guest or the kiosk. The selling side learns no more than this of how a visit was made.
  add entered_by_host boolean not null default false,
  -- An agent took it for junk, so it is listed but not counted.
  add left_out boolean not null default false;

update visits set entered_by_host = true
where guest and not exists (select from guest_links where visit_id = visits.id);

-- Where a home's pin was until it moved, for a check-in that was queued before then.
create table former_positions (
  listing_id uuid not null references listings on delete cascade,
  lat double precision not null,
  lng double precision not null,
  until timestamptz not null
);
create index on former_positions (listing_id, until);

create function record_former_position() returns trigger language plpgsql as $$
begin
  insert into former_positions values (old.id, old.lat, old.lng, new.updated_at);
  return null;
end $$;

create trigger record_former_position after update of lat, lng on listings for each row
when (old.lat is not null and (old.lat, old.lng) is distinct from (new.lat, new.lng))
execute function record_former_position();
