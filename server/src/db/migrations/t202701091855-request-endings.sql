alter table showing_requests
  add ended_as text check (ended_as in ('cancelled', 'expired')),
  -- Set for as long as it waits for an answer.
  add expires_at timestamptz;

update showing_requests set ended_as = 'cancelled', decline_reason = null
where status = 'declined' and event_id is not null;

update showing_requests set expires_at = greatest(suggested_end, (
  select max(slot::timestamptz) + interval '30 minutes' from jsonb_array_elements_text(slots) slot
)) where status = 'requested';

update showing_requests
set status = 'declined', ended_as = 'expired', expires_at = null, suggested_start = null, suggested_end = null
where expires_at <= now();

create index on showing_requests (expires_at) where expires_at is not null;
create index on showing_requests (suggested_end) where suggested_end is not null;

-- Several proposals can be answered by one open house.
alter table open_house_proposals drop constraint open_house_proposals_event_id_key;
create index on open_house_proposals (event_id);
