-- Every code ever handed out, so that none is handed out twice. It does not say to whom.
create table anon_codes (code text primary key check (length(code) = 5));

create table buyer_profiles (
  user_id uuid primary key references users on delete cascade,
  first_time boolean,
  preapproved boolean,
  down_payment dollars,
  months_searching integer check (months_searching >= 0),
  close_window text check (close_window in ('0-3', '3-6', '6-12', '12+')),
  agent_id uuid references agent_profiles on delete set null,
  outside_agent_name text,
  outside_agent_phone phone_number,
  anon_code text not null unique references anon_codes,
  check (agent_id is null or outside_agent_name is null)
);
create index on buyer_profiles (agent_id);
