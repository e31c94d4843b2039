create table asking_prices (
  id bigint generated always as identity,
  listing_id uuid not null references listings on delete cascade,
  kind text not null check (kind in ('listed', 'seen', 'changed')),
  price dollars not null,
  at timestamptz not null,
  primary key (listing_id, id)
);

-- A home that was listed well before it came here may have begun at another price.
create function first_price_kind(listed_at timestamptz, seen_at timestamptz) returns text
language sql stable as $$
  select case when listed_at > seen_at - interval '1 day' then 'listed' else 'seen' end
$$;

insert into asking_prices (listing_id, kind, price, at)
select id, first_price_kind(listed_at, updated_at), price, updated_at
from listings where is_public and status in ('active', 'under_offer');

create function note_first_prices() returns trigger language plpgsql as $$
begin
  insert into asking_prices (listing_id, kind, price, at)
  select id, first_price_kind(listed_at, updated_at), price, updated_at
  from added where is_public and status in ('active', 'under_offer');
  return null;
end $$;

create trigger note_first_prices after insert on listings
referencing new table as added for each statement execute function note_first_prices();

create function note_asking_price() returns trigger language plpgsql as $$
declare
  last_price numeric :=
    (select price from asking_prices where listing_id = new.id order by id desc limit 1);
  new_kind text := case
    when last_price is null or old.status not in ('active', 'under_offer')
      then first_price_kind(new.listed_at, new.updated_at)
    when last_price <> new.price then 'changed'
  end;
begin
  if new.is_public and new_kind is not null then
    insert into asking_prices (listing_id, kind, price, at)
    values (new.id, new_kind, new.price, new.updated_at);
  end if;
  return null;
end $$;

create trigger note_asking_price after update of price, status, ended_as_draft, hidden_for on listings
for each row when (
  new.status in ('active', 'under_offer')
  and (old.price, old.status, old.ended_as_draft, old.hidden_for)
    is distinct from (new.price, new.status, new.ended_as_draft, new.hidden_for)
) execute function note_asking_price();
