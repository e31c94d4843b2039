alter table feedback add tags text[] not null default '{}';
alter table showing_feedback add tags text[] not null default '{}';

update report_visits set feedback = feedback || '{"tags": []}' where feedback is not null;
update reports set summary = summary || '{"tags": {
  "price": 0, "layout": 0, "condition": 0, "systems": 0, "location": 0, "parking": 0, "fees": 0
}}';

create table concern_answers (
  listing_id uuid not null references listings on delete cascade,
  tag text not null,
  text text not null,
  answered_at timestamptz not null,
  primary key (listing_id, tag)
);

-- By visit, so that it does not say whose a visit is.
create table answers_told (
  visit_id uuid not null references visits on delete cascade,
  tag text not null,
  primary key (visit_id, tag)
);
