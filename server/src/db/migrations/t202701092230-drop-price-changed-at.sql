-- `asking_prices` has the time of every change.
create or replace function note_former_price() returns trigger language plpgsql as $$
declare
  was_offered boolean := old.status not in ('draft', 'closed') and not old.ended_as_draft;
begin
  update listings set former_price = case when was_offered then old.price end where id = new.id;
  return null;
end $$;

alter table listings drop price_changed_at;
