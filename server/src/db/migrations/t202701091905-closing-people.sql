alter table closings
  add price dollars check (price > 0),
  -- As the offer names them. They need no account.
  add buyer_on_offer text,
  -- The name, and the email or phone, of a buyer's agent who is not on the app.
  add outside_agent jsonb,
  -- If not, a buyer's agent runs it, and its listing is a draft that belongs to nobody.
  add is_listed_here boolean not null default true;

alter table closing_parties
  drop constraint closing_parties_part_check,
  add check (part in ('buyer', 'buyer_agent')),
  drop constraint closing_parties_closing_id_fkey,
  add foreign key (closing_id) references closings on delete cascade;
create unique index on closing_parties (closing_id) where part = 'buyer_agent' and left_at is null;

create domain side as text check (value in ('selling', 'buying'));
create domain closing_role as text check (value in (
  'agent', 'seller', 'seller_attorney', 'buyer', 'buyer_agent', 'buyer_attorney', 'lender'
));

drop index milestones_closing_id_kind_idx;
alter table milestones
  drop constraint milestones_kind_check,
  add check (kind in ('step', 'deposit', 'loan_estimate', 'closing_disclosure', 'closing')),
  drop constraint milestones_closing_id_listing_id_fkey,
  add foreign key (closing_id, listing_id) references closings (id, listing_id) on delete cascade,
  add owner closing_role not null default 'agent',
  -- HH:MM, by the home's clock.
  add time text,
  add amount dollars check (amount is null or kind = 'deposit'),
  add done_on date,
  add private_to side,
  -- It came with the accepted offer, so the other side's attorney sees it too.
  add is_in_contract boolean not null default false;
alter table milestones alter owner drop default;
create unique index on milestones (closing_id, kind) where kind not in ('step', 'deposit');

update milestones set owner = usual.owner, is_in_contract = true
from (values
  ('Home inspection', 'buyer'), ('Deposit', 'buyer'), ('Loan application', 'buyer'),
  ('Final walk-through', 'buyer'), ('Mortgage commitment', 'lender'), ('Loan approval', 'lender'),
  ('Purchase and sale agreement', 'seller_attorney'), ('Attorneys'' contract', 'seller_attorney'),
  ('Title evidence', 'seller_attorney')
) usual (title, owner)
where kind = 'step' and milestones.title = usual.title;
update milestones set kind = 'deposit' where kind = 'step' and title = 'Deposit';
update milestones set owner = 'lender' where kind in ('loan_estimate', 'closing_disclosure');
update milestones set is_in_contract = true where kind = 'closing';
