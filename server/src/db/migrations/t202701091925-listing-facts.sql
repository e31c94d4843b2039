alter table listings
  add neighborhood text,
  add monthly_fees dollars,
  add yearly_taxes dollars,
  add lot_square_feet integer check (lot_square_feet > 0),
  add parking_spaces integer check (parking_spaces >= 0),
  -- The day that the listing service gives, which may be long before the home came here.
  add listed_on date,
  add former_price dollars,
  add price_changed_at timestamptz,
  drop listed_at;

alter table listings add listed_at timestamptz not null generated always as
  (coalesce(listed_on::timestamp at time zone time_zone, relisted_at, created_at)) stored;

-- Nobody saw a draft's price, and a home that is offered again after a sale starts afresh.
create function note_former_price() returns trigger language plpgsql as $$
declare
  was_offered boolean := old.status not in ('draft', 'closed') and not old.ended_as_draft;
begin
  update listings set
    former_price = case when was_offered then old.price end,
    price_changed_at = case when was_offered then new.updated_at end
  where id = new.id;
  return null;
end $$;

create trigger note_former_price after update of price, status on listings for each row
when (old.price <> new.price or (old.status = 'closed' and new.status <> 'closed'))
execute function note_former_price();
