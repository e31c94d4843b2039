alter table milestones
  add follows_acceptance boolean not null default false,
  add check (not (follows_acceptance and follows_closing));

update milestones set follows_acceptance = true
where kind = 'step' and not follows_closing and title in (
  'Home inspection', 'Purchase and sale agreement', 'Mortgage commitment', 'Attorneys'' contract',
  'Deposit', 'Loan application', 'Loan approval'
);

-- These reminders were dropped while their listing was off the market.
update milestones set remind_at = now()
where remind_at is null and not done and due >= current_date
  and closing_id in (select id from closings where status = 'open');

update closings set mortgage = mortgage || '{"revision": 0}';

-- An entry about paper that is the accepted buyer's, whatever name it gives.
alter table disclosure_records add is_buyers boolean not null default false;

update disclosure_records set is_buyers = true
where kind in ('delivered_on_paper', 'signed_on_paper', 'declined') and exists (
  select from compliance_items item join closings using (listing_id)
  where item.id = item_id and case status
    when 'open' then filed_at >= closings.created_at or happened_on >= accepted_on
    when 'closed' then happened_on <= closing_on
  end
);
