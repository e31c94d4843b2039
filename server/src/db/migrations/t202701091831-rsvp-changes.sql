-- When it was last cancelled or made again.
alter table rsvps add changed_at timestamptz;
