-- Answering a concern and deleting a draft each look for one home's rows.
create index on feedback (listing_id);
create index on text_runs (listing_id);

-- The console asks of each visitor whether they came to this home before.
drop index visits_buyer_id_idx, visits_lower_idx;
create index on visits (buyer_id, listing_id) where buyer_id is not null;
create index on visits (lower(guest_name), listing_id) where guest_name is not null;
