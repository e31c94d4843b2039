-- The invitation that a buyer joined by, which goes on leading them to the sale.
alter table closing_parties add code_hash text;

update closing_parties set code_hash = invite_hash
from closings where closings.id = closing_id and left_at is null;

insert into invitations (code_hash, kind, subject_id, expires_at)
select invite_hash, 'closing_buyer', id, invite_expires_at from closings
where invite_hash is not null and status = 'open'
  and not exists (select from closing_parties where code_hash = invite_hash);

alter table closings drop invite_hash, drop invite_expires_at;

-- Which of the sale's buyers it counts for.
alter table disclosure_records add party_id bigint references closing_parties on delete set null;
create index on disclosure_records (party_id) where party_id is not null;

update disclosure_records set party_id = (
  select party.id from compliance_items item
  join closings using (listing_id)
  join closing_parties party on closing_id = closings.id and left_at is null
  where item.id = item_id order by attempt desc limit 1
)
where kind in ('delivered_to_buyer', 'acknowledged_by_buyer') and lapse is null;
