-- These weeks begin on a Wednesday, so that a weekend lies within one in any time zone.
create function week_of(moment timestamptz) returns timestamptz language sql immutable parallel safe
return date_bin('7 days', moment, '2001-01-03 00:00+00');

-- A weekend search looks up many homes. Here those look-ups share a few pages, which stay in memory.
create index open_houses_by_week on events (week_of(start), listing_id, start, "end")
  where type = 'open_house' and cancelled_at is null;
