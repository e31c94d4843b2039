create table home_news (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  at timestamptz not null,
  price dollars not null,
  status text not null,
  is_current boolean not null default true,
  cut_from_id bigint,
  event_ids uuid[] not null default '{}',
  spread_at timestamptz,
  unique (listing_id, cut_from_id, price)
);

create table home_news_readers (
  news_id uuid not null references home_news on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (news_id, user_id)
);
create index on home_news_readers (user_id);

-- Open houses that are planned already must not pass for new.
insert into home_news (listing_id, at, price, status, is_current, event_ids)
select listings.id, updated_at, price, status, false, array_agg(events.id)
from listings join events on listing_id = listings.id
where events.type = 'open_house' group by listings.id;
