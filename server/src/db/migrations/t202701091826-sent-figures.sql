create index on visits (listing_id) where left_out;
alter table report_visits add left_out boolean not null default false;
update reports set summary = summary || '{"leftOut": 0}';

-- An RSVP to a past event outlives its account as part of the turnout, with nobody's name on it.
alter table rsvps alter buyer_id drop not null;
